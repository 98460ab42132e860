import fc from 'fast-check';
import {
  pollEntitlement,
  refreshAfterTransaction,
  refreshInBackground,
} from '../src/api/entitlement';
import {
  recordClockReading,
  recordEntitlementCheck,
  useAccessStore,
} from '../src/store/entitlementStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const getTimeAtHour = (hour) => new Date(Date.UTC(2027, 0, 8) + hour * 3_600_000);
const getEntitlement = () => useAccessStore.getState().entitlement;
const rejectCall = () => Promise.reject(new Error('Test failure'));

function createServices({
  storeEntitlement = 'active',
  checkEntitlement = async () => ({ entitlement: 'active', pass: 'pass' }),
  hour = 1,
} = {}) {
  return {
    billing: {
      getEntitlement: async () => storeEntitlement,
      getReceipt: async () => ({ store: 'test', receipt: 'test' }),
    },
    backend: { checkEntitlement },
    getCurrentTime: () => getTimeAtHour(hour),
  };
}

beforeEach(() => recordEntitlementCheck('active', undefined, getTimeAtHour(0)));

test.each([
  [72, 'active'],
  [72.01, 'none'],
])('%d hours after the last check the entitlement is %s', (hour, expected) => {
  recordClockReading(getTimeAtHour(hour));
  expect(getEntitlement()).toBe(expected);
});

test('once the offline window has passed, no clock setting restores access', () => {
  const property = fc.property(
    fc.integer({ min: 73, max: 500 }),
    fc.array(fc.integer({ min: -500, max: 500 }), { minLength: 1 }),
    (lapsedHour, laterHours) => {
      recordEntitlementCheck('active', undefined, getTimeAtHour(0));
      for (const hour of [lapsedHour, ...laterHours]) recordClockReading(getTimeAtHour(hour));
      expect(getEntitlement()).toBe('none');
    },
  );
  fc.assert(property, { seed: 72 });
});

test('a successful check restores access after the clock was set back', async () => {
  await refreshInBackground(createServices({ hour: -48 }));
  expect(getEntitlement()).toBe('active');
});

test('an unreachable backend keeps the cache', async () => {
  await refreshInBackground(createServices({ checkEntitlement: rejectCall }));
  expect(getEntitlement()).toBe('active');
});

test('the answer of an offline store does not renew the offline window', async () => {
  await refreshInBackground(createServices({ checkEntitlement: rejectCall, hour: 73 }));
  expect(getEntitlement()).toBe('none');
});

test('the verdict of the backend overrides the store', async () => {
  await refreshInBackground(
    createServices({ checkEntitlement: async () => ({ entitlement: 'expired' }) }),
  );
  expect(getEntitlement()).toBe('expired');
});

test('a purchase counts while the backend is unreachable', async () => {
  await refreshAfterTransaction(
    createServices({ storeEntitlement: 'trial', checkEntitlement: rejectCall }),
    'trial',
  );
  expect(getEntitlement()).toBe('trial');
});

test('a slow check that began before a purchase does not undo it', async () => {
  let resolveSlowCheck;
  const storeEntitlement = new Promise((resolve) => (resolveSlowCheck = resolve));
  const slowCheck = refreshInBackground(createServices({ storeEntitlement }));
  await refreshAfterTransaction(createServices(), 'active');
  resolveSlowCheck('none');
  await slowCheck;
  expect(getEntitlement()).toBe('active');
});

test('polling notices an expiry while the app stays open', async () => {
  await pollEntitlement(createServices({ storeEntitlement: 'expired', hour: 0.1 }));
  expect(getEntitlement()).toBe('expired');
});

test('polling does not contact the backend while nothing has changed', async () => {
  const checkEntitlement = jest.fn();
  await pollEntitlement(createServices({ checkEntitlement, hour: 0.1 }));
  expect(checkEntitlement).not.toHaveBeenCalled();
});
