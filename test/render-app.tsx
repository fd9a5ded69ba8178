import { fireEvent, userEvent } from '@testing-library/react-native';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../src/domain/instant';
import { AppProvider } from '../src/screens/root/app-provider';
import { flushPromises } from './test-app';

const user = userEvent.setup({
  advanceTimers: (durationMs) => jest.advanceTimersByTime(durationMs),
});

let appStateListeners = new Set();

/**
 * Launches the real routes on the services of `app`, as a new process would. Arrange data through
 * `app` before this call; afterwards, use it only to read and to control the fakes.
 */
export async function renderApp(app, initialUrl = '/') {
  appStateListeners = new Set();
  jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  function Wrapper({ children }) {
    return <AppProvider services={app}>{children}</AppProvider>;
  }
  renderRouter('./src/app', { wrapper: Wrapper, initialUrl });
  await flushUpdates();
}

export async function relaunchApp(app, initialUrl = '/') {
  screen.unmount();
  await renderApp(app, initialUrl);
}

/** Runs `change`, then lets promises, effects and navigation complete. */
export async function flushUpdates(change = () => {}) {
  await act(async () => {
    change();
    await flushPromises();
  });
  await act(flushPromises);
}

export async function setAppState(state) {
  await flushUpdates(() => appStateListeners.forEach((listener) => listener(state)));
}

/** Lets time pass with the app open, tick by tick. */
export async function waitSeconds(app, seconds) {
  for (let index = 0; index < seconds; index += 1) {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(SECOND_MS);
      app.notifications.deliverDueAlerts();
    });
  }
}

/** Moves the clock with the app open, then runs one tick. */
export async function skipMinutes(app, minutes) {
  app.clock.advance(minutes * MINUTE_MS - SECOND_MS);
  await waitSeconds(app, 1);
}

/** One tap, on the control with this accessible name. */
export async function pressControl(name, role = 'button') {
  await user.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function openTab(name) {
  await user.press(screen.getByLabelText(name));
  await flushUpdates();
}

/** Replaces the text of each field, given by its label. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.paste(screen.getByLabelText(label), text);
  }
  await flushUpdates();
}

/** Makes every later write fail, as full storage does. */
export function failWrites(app) {
  app.sqlite.run('pragma query_only = on');
}

export async function performAccessibilityAction(name, actionName) {
  const element = screen.getByRole('button', { name });
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  await flushUpdates(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
