import {
  DarkTheme,
  DefaultTheme,
  type ErrorBoundaryProps,
  ThemeProvider as NavigationThemeProvider,
  Stack,
  useSegments,
} from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useAlertResponses } from '../../hooks/use-alert-responses';
import { useAlertRetry } from '../../hooks/use-alert-retry';
import { useAppLifecycle } from '../../hooks/use-app-lifecycle';
import { useDueRuns } from '../../hooks/use-due-runs';
import { RADIUS, TEXT_STYLES, useTheme } from '../../ui/theme';
import { ErrorScreen } from './error-screen';

/** Puts the tabs under a screen that a link opens on a cold start, so that Back works. */
export const unstable_settings = { anchor: '(tabs)' };

const SHEET_OPTIONS = {
  presentation: 'formSheet' as const,
  headerShown: false,
  // Android lays a sheet out at its largest detent, which hides the end of it at a smaller one.
  sheetAllowedDetents: Platform.OS === 'android' ? [0.85] : [0.7, 1],
  sheetGrabberVisible: true,
  sheetCornerRadius: RADIUS.card,
};

const MODAL_ROUTES = {
  'machines/[machineId]/start': SHEET_OPTIONS,
  'runs/[runId]/time-left': SHEET_OPTIONS,
  'runs/[runId]/move-to-dryer': SHEET_OPTIONS,
  premium: { title: 'Premium', presentation: 'modal' as const },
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
        <Stack.Screen name="cycles/[presetId]" options={{ title: 'Edit Cycle' }} />
        <Stack.Screen name="statistics" options={{ title: 'Statistics' }} />
        <Stack.Screen name="default-sound" options={{ title: 'Default Sound' }} />
        <Stack.Screen name="default-early-alert" options={{ title: 'Default Early Alert' }} />
        {Object.entries(MODAL_ROUTES).map(([name, options]) => (
          <Stack.Screen key={name} name={name} options={options} />
        ))}
      </Stack>
      <AppEffects />
    </NavigationThemeProvider>
  );
}

/** A component of its own, so that these subscriptions never render the navigator. */
function AppEffects(): ReactNode {
  const isModalOpen = useSegments().join('/') in MODAL_ROUTES;
  useAppLifecycle();
  useDueRuns();
  useAlertResponses(isModalOpen);
  useAlertRetry();
  return null;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <ErrorScreen title="Something went wrong" onRetry={retry} />;
}
