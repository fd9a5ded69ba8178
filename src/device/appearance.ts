import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceService } from '../services/services';
import { logError } from './log-error';

/** Call it before the first render: it keeps the splash screen until `hideSplashScreen`. */
export function createAppearanceService(): AppearanceService {
  preventAutoHideAsync().catch(logError);

  return {
    applyTheme(theme, backgroundColor) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      setBackgroundColorAsync(backgroundColor).catch(logError);
    },

    hideSplashScreen: hide,
  };
}
