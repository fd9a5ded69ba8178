import {
  DarkTheme,
  DefaultTheme,
  type ErrorBoundaryProps,
  ThemeProvider as NavigationThemeProvider,
  Stack,
} from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorScreen } from './error-screen';
import { useAlertResponses } from '../../hooks/use-alert-responses';
import { useAlertRetry } from '../../hooks/use-alert-status';
import { useAppLifecycle } from '../../hooks/use-app-lifecycle';
import { useDueRuns } from '../../hooks/use-due-runs';
import { RADIUS, TEXT_STYLES, useTheme } from '../../ui/theme';

/** Puts the tabs under a screen that a link opens on a cold start, so that Back works. */
export const unstable_settings = { anchor: '(tabs)' };

const SHEET_OPTIONS = {
  presentation: 'formSheet' as const,
  headerShown: false,
  sheetAllowedDetents: [0.7, 1],
  sheetGrabberVisible: true,
  sheetCornerRadius: RADIUS.card,
};

export function RootLayout(): ReactNode {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  };
  const { fontFamily, fontSize } = TEXT_STYLES.heading;
  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack
        screenOptions={{
          title: '',
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: colors.text,
          headerTitleAlign: 'center',
          headerTitleStyle: { fontFamily, fontSize },
        }}
      >
        <Stack.Screen name="(tabs)" options={{ title: 'Laundry', headerShown: false }} />
        <Stack.Screen name="machines/new" options={{ title: 'Add Machine' }} />
        <Stack.Screen name="machines/order" options={{ title: 'Reorder Machines' }} />
        <Stack.Screen name="machines/[machineId]/index" options={{ title: 'Machine' }} />
        <Stack.Screen name="machines/[machineId]/edit" options={{ title: 'Edit Machine' }} />
        <Stack.Screen name="machines/[machineId]/new-cycle" options={{ title: 'Add Cycle' }} />
        <Stack.Screen name="machines/[machineId]/start" options={SHEET_OPTIONS} />
        <Stack.Screen name="cycles/[presetId]" options={{ title: 'Edit Cycle' }} />
        <Stack.Screen name="runs/[runId]/time-left" options={SHEET_OPTIONS} />
        <Stack.Screen name="runs/[runId]/move-to-dryer" options={SHEET_OPTIONS} />
        <Stack.Screen name="statistics" options={{ title: 'Statistics' }} />
        <Stack.Screen name="default-sound" options={{ title: 'Default Sound' }} />
        <Stack.Screen name="default-early-alert" options={{ title: 'Default Early Alert' }} />
        <Stack.Screen name="premium" options={{ title: 'Premium', presentation: 'modal' }} />
      </Stack>
      <AppEffects />
    </NavigationThemeProvider>
  );
}

/** A component of its own, so that these subscriptions never render the navigator. */
function AppEffects(): ReactNode {
  useAppLifecycle();
  useDueRuns();
  useAlertResponses();
  useAlertRetry();
  return null;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <ErrorScreen title="Something went wrong" onRetry={retry} />;
}
