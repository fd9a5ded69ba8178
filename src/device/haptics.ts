import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '../services/services';

export const haptics: HapticsService = {
  playLightImpact: () => trigger('impactLight'),
};
