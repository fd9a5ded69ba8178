import { createContext, use } from 'react';

import type { AppContext } from '../actions/app-context';

export const AppReactContext = createContext<AppContext | null>(null);

export function useApp(): AppContext {
  const app = use(AppReactContext);
  if (!app) {
    throw new Error('useApp requires an AppProvider ancestor');
  }
  return app;
}
