import { Storage } from 'expo-sqlite/kv-store';

import { purchases } from './purchases';

jest.mock('expo-sqlite/kv-store', () => ({ Storage: { getItem: jest.fn() } }));

function storeEntitlement(value) {
  const items = { premiumEntitlement: value };
  jest.mocked(Storage.getItem).mockImplementation(async (key) => items[key]);
}

describe.each(['isPremiumActive', 'restore'])('%s', (methodName) => {
  test.each([
    { value: null, expected: false },
    { value: 'false', expected: false },
    { value: 'true', expected: true },
  ])('resolves to $expected for the stored flag $value', async ({ value, expected }) => {
    storeEntitlement(value);

    expect(await purchases[methodName]()).toBe(expected);
  });
});

test('isPremiumActive rejects when the flag cannot be read', async () => {
  jest.mocked(Storage.getItem).mockRejectedValue(new Error('Disk I/O error'));

  await expect(purchases.isPremiumActive()).rejects.toThrow('Disk I/O error');
});

test('getProducts returns no product', async () => {
  expect(await purchases.getProducts()).toEqual([]);
});

test('purchase rejects', async () => {
  await expect(purchases.purchase('yearly')).rejects.toThrow('no store adapter');
});
