import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '../../domain/settings';
import type { AppearanceService } from '../../services/services';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../ui/theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  appearance: AppearanceService;
  children: ReactNode;
}

export function ThemeProvider({ preference, appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    appearance.applyTheme(preference, theme.colors.background);
  }, [appearance, preference, theme]);

  // The splash screen stays until the first themed frame, so that no blank window shows.
  useEffect(() => appearance.hideSplashScreen(), [appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
