import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProvider } from './screens/root/app-provider';
import type { Services } from './services/services';

const routes = require.context('./app');

export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  }
  registerRootComponent(App);
}
