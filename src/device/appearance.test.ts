import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createAppearanceService } from './appearance';

jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(preventAutoHideAsync).mockResolvedValue(true);
  jest.mocked(setBackgroundColorAsync).mockResolvedValue();
});

test('creating the service keeps the splash screen', () => {
  createAppearanceService();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

test('hideSplashScreen hides the splash screen', () => {
  createAppearanceService().hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});

test.each([
  { theme: 'light', expected: 'light' },
  { theme: 'dark', expected: 'dark' },
  { theme: 'system', expected: 'unspecified' },
])('applyTheme($theme) sets the color scheme $expected', ({ theme, expected }) => {
  createAppearanceService().applyTheme(theme, '#0C1018');

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('applyTheme sets the window background', () => {
  createAppearanceService().applyTheme('dark', '#0C1018');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0C1018');
});
