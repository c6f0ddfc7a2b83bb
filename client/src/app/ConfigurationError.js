import { ErrorState } from '../components/States';
import { AppFrame } from './AppFrame';

export function ConfigurationError({ missingVariableNames }) {
  return (
    <AppFrame>
      <ErrorState
        title="This build isn’t configured"
        message={`Set these environment variables and build again:\n${missingVariableNames.join('\n')}`}
      />
    </AppFrame>
  );
}
