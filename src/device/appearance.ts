import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { logError } from './log-error';
import type { AppearanceService } from '../services/services';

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
