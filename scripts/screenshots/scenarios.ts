import type { PreviewPage } from '../preview/preview-page';

type CaptureState = (state: string) => Promise<void>;
type Scenario = (preview: PreviewPage, captureState: CaptureState) => Promise<void>;

const runFirstUseScenario: Scenario = async (preview, captureState) => {
  const { page, pressControl, fillField, waitForText, pressPanelButton, selectPanelOption } =
    preview;
  await captureState('dashboard');
  await pressControl('History', 'tab');
  await captureState('history');
  await pressControl('Dashboard', 'tab');
  await pressControl('Add Machine');
  await captureState('add-machine');
  await pressControl('Save');
  await captureState('add-machine-error');
  await fillField('Name', 'Washer 1');
  await page.getByRole('link', { name: /back/i }).click();
  await captureState('discard-dialog');
  await pressControl('Keep editing');
  await pressControl('Save');
  await captureState('one-machine');
  await pressControl('Details of Washer 1');
  await captureState('machine-detail');
  await pressControl('Start a cycle');
  await captureState('start-cycle');
  await pressControl('Add cycle');
  await captureState('add-cycle');
  await fillField('Minutes', '90');
  await pressControl('Save');
  await captureState('add-cycle-error');
  await fillField('Name', 'Cotton 40°');
  await pressControl('1½ h', 'radio');
  await fillField('Early alert', '5');
  await pressControl('Save');
  await pressControl('Start a cycle');
  await pressControl(/^Start Cotton 40°, /);
  await pressControl('Allow');
  await captureState('started');
  await pressPanelButton('+1 h');
  await pressPanelButton('+1 h');
  await waitForText('Time to unload.');
  await captureState('alerts');
  await pressControl('Mark unloaded');
  await selectPanelOption('subscription', 'active');
  await page.goto('/statistics');
  await waitForText('Running hours');
  await captureState('statistics');
};

const runDashboardScenario: Scenario = async (preview, captureState) => {
  const { page, pressControl, selectPanelOption, loadSample } = preview;
  await selectPanelOption('permission', 'granted');
  await loadSample('Household');
  await captureState('main');
  await pressControl(/^Washer 3, idle/);
  await captureState('start-cycle');
  await pressControl('Adjust');
  await preview.fillField('Early alert', '45');
  await pressControl(/^Start Quick wash, /);
  await captureState('adjust-error');
  await pressControl('Just this once');
  await captureState('just-this-once');
  await pressControl('Close');
  await pressControl(/^Move to dryer/);
  await captureState('move-to-dryer');
  await pressControl('Close');
  await selectPanelOption('permission', 'denied');
  await captureState('alerts-off');
  await selectPanelOption('permission', 'granted');
  await selectPanelOption('scheduling', 'failing');
  await captureState('scheduling-failed');
  await selectPanelOption('scheduling', 'working');
  await selectPanelOption('storage', 'full');
  await pressControl(/^Mark unloaded/);
  await captureState('write-failed');
  await selectPanelOption('storage', 'unreadable');
  await page.reload();
  await preview.waitForText('Retry');
  await captureState('database-error');
};

const runMachinesScenario: Scenario = async (
  { page, pressControl, selectPanelOption, loadSample },
  captureState,
) => {
  await selectPanelOption('permission', 'granted');
  await loadSample('Household');
  await pressControl('Reorder machines');
  await captureState('order');
  await page.goBack();
  await pressControl('Details of Washer 3');
  await captureState('detail');
  await pressControl('Add cycle');
  await captureState('cycle-limit');
  await page.goBack();
  await pressControl(/^Edit Cotton/);
  await captureState('edit-cycle');
  await pressControl('Delete cycle');
  await captureState('delete-dialog');
  await page.goto('/');
  await pressControl('Details of Basement left');
  await captureState('detail-running');
  await pressControl('Edit machine');
  await captureState('edit-running');
};

const runRunsScenario: Scenario = async (
  { page, pressControl, selectPanelOption, loadSample },
  captureState,
) => {
  await selectPanelOption('permission', 'granted');
  await loadSample('Household');
  await pressControl(/^Basement left, running/);
  await captureState('running');
  await pressControl('Set time left');
  await captureState('time-left');
  await pressControl('Close');
  await pressControl('Stop early');
  await captureState('cancelled');
  await page.goto('/');
  await pressControl(/^Heat-pump dryer, running/);
  await captureState('dryer');
  await page.goBack();
  await pressControl(/^Washer 2, done/);
  await captureState('finished');
  await pressControl(/^Mark unloaded/);
  await captureState('unloaded');
};

const runHistoryScenario: Scenario = async (preview, captureState) => {
  const { page, pressControl, selectPanelOption, loadSample } = preview;
  await loadSample('Household');
  await pressControl('History', 'tab');
  await captureState('list');
  await selectPanelOption('time-zone', 'America/New_York');
  await selectPanelOption('clock-format', 'h12');
  await captureState('other-zone');
  await pressControl('Dryer 2', 'radio');
  await captureState('empty-filter');
  await pressControl('Statistics');
  await captureState('statistics-locked');
  await selectPanelOption('subscription', 'active');
  await captureState('statistics');
  await loadSample('20 machines');
  await page.goto('/statistics');
  await page
    .getByLabel(/ hours$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureState('statistics-20-machines');
};

const runSettingsScenario: Scenario = async ({ page, pressControl }, captureState) => {
  await pressControl('Settings', 'tab');
  await captureState('top');
  await pressControl(/^Default sound/);
  await captureState('default-sound');
  await page.goBack();
  await pressControl(/^Default early alert/);
  await captureState('default-early-alert');
  await page.goBack();
  await page.getByText('Version').scrollIntoViewIfNeeded();
  await captureState('bottom');
};

const runPremiumScenario: Scenario = async (
  { page, pressControl, selectPanelOption, waitForText },
  captureState,
) => {
  async function openPremium(storeMode: string, expectedText: string): Promise<void> {
    await selectPanelOption('store-mode', storeMode);
    await page.goto('/premium');
    await waitForText(expectedText);
  }

  await openPremium('slow', 'Loading prices');
  await captureState('loading');
  await openPremium('offline', 'Store unavailable');
  await captureState('unavailable');
  await openPremium('noProducts', 'bought in this version');
  await captureState('no-products');
  await openPremium('online', 'Yearly');
  await captureState('products');
  await pressControl('Restore purchases');
  await captureState('nothing-to-restore');
  for (const storeMode of ['declined', 'cancelled', 'pending']) {
    await selectPanelOption('store-mode', storeMode);
    await pressControl('Buy');
    await captureState(`buy-${storeMode}`);
  }
  await openPremium('online', 'Yearly');
  await selectPanelOption('store-mode', 'slow');
  await pressControl('Buy');
  await captureState('buying');
  await waitForText('You have Premium');
  await captureState('bought');
  await page.goto('/statistics');
  await waitForText('No statistics yet');
  await captureState('statistics-empty');
};

const runLongNamesScenario: Scenario = async (
  { page, pressControl, selectPanelOption, loadSample },
  captureState,
) => {
  await selectPanelOption('permission', 'granted');
  await selectPanelOption('clock-format', 'h12');
  await loadSample('12 machines');
  await captureState('dashboard');
  await pressControl(/no 02, running/);
  await captureState('run');
  await page.goBack();
  await pressControl(/^Move to dryer/);
  await captureState('move-to-dryer');
  await pressControl('Close');
  await pressControl(/no 09, idle/);
  await captureState('start-cycle');
  await pressControl(/^Start Delicates.*, ends/);
  await captureState('started');
  await pressControl(/^Details of .* no 03/);
  await captureState('machine-detail');
  await page.goto('/history');
  await page.getByText('Today').waitFor();
  await captureState('history');
};

export const SCENARIOS: Record<string, Scenario> = {
  'first-use': runFirstUseScenario,
  dashboard: runDashboardScenario,
  machines: runMachinesScenario,
  runs: runRunsScenario,
  history: runHistoryScenario,
  settings: runSettingsScenario,
  premium: runPremiumScenario,
  'long-names': runLongNamesScenario,
};
