export const FAULTY_METHODS = [
  'getPermission',
  'getPendingIds',
  'getDeliveredIds',
  'scheduleAlert',
  'cancelAlert',
  'dismissAlert',
];

/** Wraps the fake OS for one app process, with calls that can be slow, fail or never arrive. */
export function createFaultyNotifications(notifications) {
  const slowMethods = new Set();
  const failingMethods = new Set();
  let blockedCalls = [];
  let isKilled = false;

  async function callMethod(method, parameters) {
    if (slowMethods.delete(method)) {
      await new Promise((resolve) => blockedCalls.push(resolve));
    }
    if (isKilled) {
      await new Promise(() => {});
    }
    if (failingMethods.delete(method)) {
      throw new Error(`Injected failure: method=${method}`);
    }
    return notifications[method](...parameters);
  }

  const wrappedMethods = FAULTY_METHODS.map((method) => [
    method,
    (...parameters) => callMethod(method, parameters),
  ]);

  return {
    ...notifications,
    ...Object.fromEntries(wrappedMethods),

    /** The next call of `method` does not reach the OS before `unblockCalls`. */
    blockNextCall: (method) => slowMethods.add(method),
    failNextCall: (method) => failingMethods.add(method),
    hasBlockedCalls: () => blockedCalls.length > 0,
    unblockCalls() {
      blockedCalls.forEach((resolve) => resolve());
      blockedCalls = [];
    },
    /** Unblocks the calls in progress and lets every later call succeed. */
    clearFaults() {
      slowMethods.clear();
      failingMethods.clear();
      this.unblockCalls();
    },
    /** From now on no call of this process reaches the OS or settles. */
    killProcess() {
      isKilled = true;
    },
  };
}
