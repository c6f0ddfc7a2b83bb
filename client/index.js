import { registerRootComponent } from 'expo';
import { ConfigurationError } from './src/app/ConfigurationError';
import { createApp } from './src/app/createApp';
import { readFirebaseConfig } from './src/app/firebaseConfig';
import { createServices } from './src/services/createServices';

const { firebaseConfig, missingVariableNames } = readFirebaseConfig();
const appleServiceId = process.env.EXPO_PUBLIC_APPLE_SERVICE_ID?.trim();
const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim();

registerRootComponent(
  missingVariableNames.length > 0
    ? () => <ConfigurationError missingVariableNames={missingVariableNames} />
    : createApp(createServices({ firebaseConfig, appleServiceId, supportEmail })),
);
