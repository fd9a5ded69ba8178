import type { ReactNode } from 'react';

import { getLocalTime } from '../../src/actions/app-context';
import { type Store, updateStore } from '../../src/actions/store';
import { MINUTE_MS } from '../../src/domain/instant';
import { SOUND_IDS } from '../../src/domain/sound';
import { useStore } from '../../src/hooks/use-store';
import type { FakeServices } from '../fakes/fake-services';
import { SAMPLE_SETS, insertSampleData } from '../sample-data';
import { LiveActivityList } from './live-activity-list';
import { replacePreviewDatabase, storageState } from './preview-database';
import { SelectControl } from './select-control';
import { AlertBanner } from './system-overlay';

const CLOCK_STEPS_MIN = {
  '−1 h': -60,
  '+1 min': 1,
  '+5 min': 5,
  '+15 min': 15,
  '+1 h': 60,
  '+1 day': 24 * 60,
};

const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Helsinki',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Australia/Sydney',
];

const STORE_MODES = {
  online: 'Online',
  offline: 'Offline',
  slow: 'Slow (15 s)',
  declined: 'Declines payments',
  cancelled: 'User cancels',
  pending: 'Purchase pending',
  noProducts: 'No products',
};

/** The phone's settings change while the app is in the background, so it gets a foreground event. */
function applyChange<State>(store: Store<State>, changes: Partial<State>): void {
  updateStore(store, changes);
  document.dispatchEvent(new Event('visibilitychange'));
}

export function ControlPanel({ services }: { services: FakeServices }): ReactNode {
  return (
    <details className="panel" open={matchMedia('(min-width: 800px)').matches}>
      <summary aria-label="Preview controls" />
      <div className="controls">
        <h1>Preview controls</h1>
        <ClockControls services={services} />
        <NotificationControls services={services} />
        <LiveActivityList services={services} />
        <StoreControls services={services} />
        <DataControls services={services} />
      </div>
    </details>
  );
}

function ClockControls({ services: { clock } }: { services: FakeServices }): ReactNode {
  const { offsetMs, timeZone, uses24HourClock } = useStore(clock.state);
  return (
    <fieldset>
      <legend>Clock {offsetMs !== 0 && `(${offsetMs / MINUTE_MS} min from real time)`}</legend>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS_MIN).map(([label, stepMin]) => (
          <button key={label} onClick={() => clock.advance(stepMin * MINUTE_MS)}>
            {label}
          </button>
        ))}
      </div>
      <SelectControl
        id="time-zone"
        label="Zone"
        options={Object.fromEntries([...TIME_ZONES, timeZone].map((zone) => [zone, zone]))}
        value={timeZone}
        onChange={(value) => applyChange(clock.state, { timeZone: value })}
      />
      <SelectControl
        id="clock-format"
        label="Format"
        options={{ h24: '24-hour', h12: '12-hour' }}
        value={uses24HourClock ? 'h24' : 'h12'}
        onChange={(value) => applyChange(clock.state, { uses24HourClock: value === 'h24' })}
      />
    </fieldset>
  );
}

function NotificationControls({ services }: { services: FakeServices }): ReactNode {
  const { notifications } = services;
  const state = useStore(notifications.state);
  return (
    <fieldset>
      <legend>System notifications ({state.pendingAlerts.length} pending)</legend>
      <SelectControl
        id="permission"
        label="Permission"
        options={{ askable: 'Not asked', granted: 'Granted', denied: 'Denied' }}
        value={state.status}
        onChange={(status) => applyChange(notifications.state, { status })}
      />
      <SelectControl
        id="channels"
        label="Channels"
        options={{ allowed: 'Allowed', blocked: 'Blocked' }}
        value={state.blockedChannels.length > 0 ? 'blocked' : 'allowed'}
        onChange={(value) =>
          applyChange(notifications.state, {
            blockedChannels: value === 'blocked' ? [...SOUND_IDS] : [],
          })
        }
      />
      <SelectControl
        id="scheduling"
        label="Scheduling"
        options={{ working: 'Working', failing: 'Failing' }}
        value={state.isSchedulingFailing ? 'failing' : 'working'}
        onChange={(value) =>
          applyChange(notifications.state, { isSchedulingFailing: value === 'failing' })
        }
      />
      {state.deliveredAlerts.length > 0 && (
        <details>
          <summary>Tray ({state.deliveredAlerts.length})</summary>
          {state.deliveredAlerts.map((alert) => (
            <AlertBanner key={alert.id} alert={alert} notifications={notifications} />
          ))}
        </details>
      )}
    </fieldset>
  );
}

function StoreControls({ services: { purchases } }: { services: FakeServices }): ReactNode {
  const { mode, isEntitled } = useStore(purchases.state);
  return (
    <fieldset>
      <legend>App store</legend>
      <SelectControl
        id="store-mode"
        label="State"
        options={STORE_MODES}
        value={mode}
        onChange={(value) => applyChange(purchases.state, { mode: value })}
      />
      <SelectControl
        id="subscription"
        label="Subscription"
        options={{ none: 'None', active: 'Active' }}
        value={isEntitled ? 'active' : 'none'}
        onChange={(value) => applyChange(purchases.state, { isEntitled: value === 'active' })}
      />
    </fieldset>
  );
}

function DataControls({ services }: { services: FakeServices }): ReactNode {
  const { clock, notifications } = services;
  const { mode } = useStore(storageState);

  async function loadSamples(samples: (typeof SAMPLE_SETS)['Household']): Promise<void> {
    const time = getLocalTime(clock);
    await replacePreviewDatabase((database) => insertSampleData(database, samples, time));
    // The owner of these runs would have answered the permission prompt already.
    if (notifications.state.get().status === 'askable') {
      updateStore(notifications.state, { status: 'granted' });
    }
    location.assign('/');
  }

  function resetPreview(): void {
    localStorage.clear();
    location.assign('/');
  }

  return (
    <fieldset>
      <legend>Data</legend>
      <SelectControl
        id="storage"
        label="Storage"
        options={{ working: 'Working', full: 'Full', unreadable: 'Unreadable at launch' }}
        value={mode}
        onChange={(value) => storageState.set({ mode: value })}
      />
      <div className="buttons">
        {Object.entries(SAMPLE_SETS).map(([name, samples]) => (
          <button key={name} onClick={() => void loadSamples(samples)}>
            Load sample: {name}
          </button>
        ))}
        <button onClick={resetPreview}>Reset</button>
      </div>
    </fieldset>
  );
}
