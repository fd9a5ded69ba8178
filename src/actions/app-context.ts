import pLimit, { type LimitFunction } from 'p-limit';

import type { Database } from '../db/database';
import { migrateDatabase } from '../db/migrate-database';
import type { AlertStatus } from '../domain/alert-status';
import type { LocalTime } from '../domain/time-zone';
import type { Clock } from '../services/clock';
import type { Services } from '../services/services';
import { type Store, createStore } from './store';

type PurchaseStatus = 'none' | 'inProgress' | 'awaitingApproval';

/** The services and the in-memory state of one launch. Every action takes it first. */
export interface AppContext extends Services {
  database: Database;
  /** Increments after each commit. */
  revision: Store<number>;
  /** The time that the screens show. Actions read the clock itself. */
  time: Store<LocalTime>;
  alertStatus: Store<AlertStatus>;
  /** A purchase outlives the Premium screen. */
  purchaseStatus: Store<PurchaseStatus>;
  /** Each queue runs one reconcile pass at a time. */
  alertQueue: LimitFunction;
  liveActivityQueue: LimitFunction;
}

/** Rejects if the database cannot be opened or migrated. */
export async function createAppContext(services: Services): Promise<AppContext> {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  return {
    ...services,
    database,
    revision: createStore(0),
    time: createStore(getLocalTime(services.clock)),
    alertStatus: createStore<AlertStatus>({
      permission: null,
      isRequestingPermission: false,
      hasFailure: false,
    }),
    purchaseStatus: createStore<PurchaseStatus>('none'),
    alertQueue: pLimit(1),
    liveActivityQueue: pLimit(1),
  };
}

export function refreshTime(app: AppContext): void {
  app.time.set(getLocalTime(app.clock));
}

export function getLocalTime(clock: Clock): LocalTime {
  return { nowMs: clock.getNowMs(), ...clock.getTimeSettings() };
}
