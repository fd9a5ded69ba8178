import { loadAsync as loadFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { type AppContext, createAppContext } from '../../actions/app-context';
import { getSettings } from '../../db/settings-queries';
import { AppReactContext, useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import type { Services } from '../../services/services';
import { FONT_FILES } from '../../ui/font-files';
import { ScreenReaderContext } from '../../ui/screen-reader';
import { SnackbarProvider } from '../../ui/snackbar-provider';
import { ErrorScreen } from './error-screen';
import { ThemeProvider } from './theme-provider';

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

/** Opens the database and loads the fonts behind the splash screen, then mounts `children`. */
export function AppProvider({ services, children }: AppProviderProps): ReactNode {
  const [app, setApp] = useState<AppContext | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    async function launchApp(): Promise<void> {
      // Without the fonts, the app still works in the system font.
      await loadFonts(FONT_FILES).catch(services.logError);
      try {
        setApp(await createAppContext(services));
      } catch (error) {
        services.logError(error);
        setFailureCount(attemptIndex + 1);
      }
    }
    void launchApp();
  }, [services, attemptIndex]);

  if (app) {
    return (
      <AppReactContext value={app}>
        <UiProviders>{children}</UiProviders>
      </AppReactContext>
    );
  }
  if (failureCount > 0) {
    return (
      <ThemeProvider preference="system" appearance={services.appearance}>
        <ErrorScreen
          title={failureCount > 1 ? 'Still can’t open your data' : 'Can’t open your data'}
          onRetry={() => setAttemptIndex(failureCount)}
        />
      </ThemeProvider>
    );
  }
  return null;
}

function UiProviders({ children }: { children: ReactNode }): ReactNode {
  const { appearance, screenReader } = useApp();
  const { theme } = useDatabaseQuery(getSettings);
  return (
    <ThemeProvider preference={theme} appearance={appearance}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ScreenReaderContext value={screenReader}>
            <SnackbarProvider>{children}</SnackbarProvider>
          </ScreenReaderContext>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
