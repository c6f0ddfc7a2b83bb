import { registerRootComponent } from 'expo';
import { ConfigurationError } from './src/app/ConfigurationError';
import { createApp } from './src/app/createApp';
import { readFirebaseConfig } from './src/app/firebaseConfig';
import { createServices } from './src/services/createServices';

const { firebaseConfig, missingVariableNames } = readFirebaseConfig();

registerRootComponent(
  missingVariableNames.length > 0
    ? () => <ConfigurationError missingVariableNames={missingVariableNames} />
    : createApp(createServices({ firebaseConfig })),
);
