import { AccessibilityInfo } from 'react-native';

import { screenReader } from './screen-reader';

test('isEnabled reports the state of the system', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  expect(await screenReader.isEnabled()).toBe(true);
});

test('announceText queues the announcement', () => {
  screenReader.announceText('Washer stopped');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Washer stopped',
    { queue: true },
  );
});
