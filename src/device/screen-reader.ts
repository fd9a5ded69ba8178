import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '../services/services';

export const screenReader: ScreenReaderService = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // Unqueued, VoiceOver drops the text when a sheet closes or the focus moves.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};
