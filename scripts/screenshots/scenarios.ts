import type { PreviewPage } from '../preview/preview-page';

type Capture = (state: string) => Promise<void>;
type Scenario = (preview: PreviewPage, capture: Capture) => Promise<void>;

const playFirstUse: Scenario = async (preview, capture) => {
  const { page, press, fill, waitForText, pressControl, selectControl } = preview;
  await capture('dashboard');
  await press('History', 'tab');
  await capture('history');
  await press('Dashboard', 'tab');
  await press('Add Machine');
  await capture('add-machine');
  await press('Save');
  await capture('add-machine-error');
  await fill('Name', 'Washer 1');
  await page.getByRole('link', { name: /back/i }).click();
  await capture('discard-dialog');
  await press('Keep editing');
  await press('Save');
  await capture('one-machine');
  await press('Details of Washer 1');
  await capture('machine-detail');
  await press('Start a cycle');
  await capture('start-cycle');
  await press('Add cycle');
  await capture('add-cycle');
  await fill('Minutes', '90');
  await press('Save');
  await capture('add-cycle-error');
  await fill('Name', 'Cotton 40°');
  await press('1½ h', 'radio');
  await fill('Early alert', '5');
  await press('Save');
  await press('Start a cycle');
  await press(/^Start Cotton 40°, /);
  await press('Allow');
  await capture('started');
  await pressControl('+1 h');
  await pressControl('+1 h');
  await waitForText('Time to unload.');
  await capture('alerts');
  await press('Mark unloaded');
  await selectControl('subscription', 'active');
  await page.goto('/statistics');
  await waitForText('Running hours');
  await capture('statistics');
};

const playDashboard: Scenario = async (preview, capture) => {
  const { page, press, selectControl, loadSample } = preview;
  await selectControl('permission', 'granted');
  await loadSample('Household');
  await capture('main');
  await press(/^Washer 3, idle/);
  await capture('start-cycle');
  await press('Adjust');
  await preview.fill('Early alert', '45');
  await press(/^Start Quick wash, /);
  await capture('adjust-error');
  await press('Just this once');
  await capture('just-this-once');
  await press('Close');
  await press(/^Move to dryer/);
  await capture('move-to-dryer');
  await press('Close');
  await selectControl('permission', 'denied');
  await capture('alerts-off');
  await selectControl('permission', 'granted');
  await selectControl('scheduling', 'failing');
  await capture('scheduling-failed');
  await selectControl('scheduling', 'working');
  await selectControl('storage', 'full');
  await press(/^Mark unloaded/);
  await capture('write-failed');
  await selectControl('storage', 'unreadable');
  await page.reload();
  await preview.waitForText('Retry');
  await capture('database-error');
};

const playMachines: Scenario = async ({ page, press, selectControl, loadSample }, capture) => {
  await selectControl('permission', 'granted');
  await loadSample('Household');
  await press('Reorder machines');
  await capture('order');
  await page.goBack();
  await press('Details of Washer 3');
  await capture('detail');
  await press('Add cycle');
  await capture('cycle-limit');
  await page.goBack();
  await press(/^Edit Cotton/);
  await capture('edit-cycle');
  await press('Delete cycle');
  await capture('delete-dialog');
  await page.goto('/');
  await press('Details of Basement left');
  await capture('detail-running');
  await press('Edit machine');
  await capture('edit-running');
};

const playRuns: Scenario = async ({ page, press, selectControl, loadSample }, capture) => {
  await selectControl('permission', 'granted');
  await loadSample('Household');
  await press(/^Basement left, running/);
  await capture('running');
  await press('Set time left');
  await capture('time-left');
  await press('Close');
  await press('Stop early');
  await capture('cancelled');
  await page.goto('/');
  await press(/^Heat-pump dryer, running/);
  await capture('dryer');
  await page.goBack();
  await press(/^Washer 2, done/);
  await capture('finished');
  await press(/^Mark unloaded/);
  await capture('unloaded');
};

const playHistory: Scenario = async (preview, capture) => {
  const { page, press, selectControl, loadSample } = preview;
  await loadSample('Household');
  await press('History', 'tab');
  await capture('list');
  await selectControl('time-zone', 'America/New_York');
  await selectControl('clock-format', 'h12');
  await capture('other-zone');
  await press('Dryer 2', 'radio');
  await capture('empty-filter');
  await press('Statistics');
  await capture('statistics-locked');
  await selectControl('subscription', 'active');
  await capture('statistics');
  await loadSample('20 machines');
  await page.goto('/statistics');
  await page
    .getByLabel(/ hours$/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture('statistics-20-machines');
};

const playSettings: Scenario = async ({ page, press }, capture) => {
  await press('Settings', 'tab');
  await capture('top');
  await press(/^Default sound/);
  await capture('default-sound');
  await page.goBack();
  await press(/^Default early alert/);
  await capture('default-early-alert');
  await page.goBack();
  await page.getByText('Version').scrollIntoViewIfNeeded();
  await capture('bottom');
};

const playPremium: Scenario = async ({ page, press, selectControl, waitForText }, capture) => {
  async function openPremium(storeMode: string, expectedText: string): Promise<void> {
    await selectControl('store-mode', storeMode);
    await page.goto('/premium');
    await waitForText(expectedText);
  }

  await openPremium('slow', 'Loading prices');
  await capture('loading');
  await openPremium('offline', 'Store unavailable');
  await capture('unavailable');
  await openPremium('noProducts', 'bought in this version');
  await capture('no-products');
  await openPremium('online', 'Yearly');
  await capture('products');
  await press('Restore purchases');
  await capture('nothing-to-restore');
  for (const storeMode of ['declined', 'cancelled', 'pending']) {
    await selectControl('store-mode', storeMode);
    await press('Buy');
    await capture(`buy-${storeMode}`);
  }
  await openPremium('online', 'Yearly');
  await selectControl('store-mode', 'slow');
  await press('Buy');
  await capture('buying');
  await waitForText('You have Premium');
  await capture('bought');
  await page.goto('/statistics');
  await waitForText('No statistics yet');
  await capture('statistics-empty');
};

const playLongNames: Scenario = async ({ page, press, selectControl, loadSample }, capture) => {
  await selectControl('permission', 'granted');
  await selectControl('clock-format', 'h12');
  await loadSample('12 machines');
  await capture('dashboard');
  await press(/no 02, running/);
  await capture('run');
  await page.goBack();
  await press(/^Move to dryer/);
  await capture('move-to-dryer');
  await press('Close');
  await press(/no 09, idle/);
  await capture('start-cycle');
  await press(/^Start Delicates.*, ends/);
  await capture('started');
  await press(/^Details of .* no 03/);
  await capture('machine-detail');
  await page.goto('/history');
  await page.getByText('Today').waitFor();
  await capture('history');
};

export const SCENARIOS: Record<string, Scenario> = {
  'first-use': playFirstUse,
  dashboard: playDashboard,
  machines: playMachines,
  runs: playRuns,
  history: playHistory,
  settings: playSettings,
  premium: playPremium,
  'long-names': playLongNames,
};
