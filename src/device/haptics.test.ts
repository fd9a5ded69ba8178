import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('playLightImpact triggers a light impact without overriding the system settings', () => {
  haptics.playLightImpact();

  expect(jest.mocked(trigger).mock.calls).toEqual([['impactLight']]);
});
