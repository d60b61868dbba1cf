// The app, given its dependencies by an entry point.
import { ExpoRoot } from 'expo-router';
import { AppProvider } from './contexts/AppContext.js';

export function App({ adapters, apiUrl }) {
  return (
    <AppProvider adapters={adapters} apiUrl={apiUrl}>
      <ExpoRoot context={require.context('./app')} />
    </AppProvider>
  );
}
