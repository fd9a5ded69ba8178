import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareCsvFile replaces the cached file with the unchanged content', async () => {
  await sharing.shareCsvFile('history.csv', '\uFEFFMachine\r\nA longer, earlier export');

  await sharing.shareCsvFile('history.csv', '\uFEFFMachine\r\nWäsche 🧺');

  const bytes = await new File(Paths.cache, 'history.csv').bytes();
  expect(Buffer.from(bytes).toString('utf8')).toBe('\uFEFFMachine\r\nWäsche 🧺');
});

test('shareCsvFile shares the file with the CSV type of each platform', async () => {
  await sharing.shareCsvFile('history.csv', 'Machine');

  expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'history.csv').uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});
