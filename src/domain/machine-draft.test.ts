import { MACHINE_COLORS } from './machine';
import { getNextMachineDraft, toMachineInput, validateMachineDraft } from './machine-draft';

const DRAFT = {
  name: 'Dryer 1',
  location: 'Basement',
  color: MACHINE_COLORS[0].hex,
  machineType: 'dryer',
};

test('a blank name is rejected', () => {
  expect(validateMachineDraft({ ...DRAFT, name: ' ' })).toEqual({ name: 'Enter a name' });
});

test.each([
  [0, undefined],
  [60, undefined],
  [61, 'Use at most 60 characters (this has 61)'],
])('a location of %i characters has the error %j', (length, expected) => {
  expect(validateMachineDraft({ ...DRAFT, location: 'a'.repeat(length) }).location).toBe(expected);
});

test('the name is trimmed', () => {
  expect(toMachineInput({ ...DRAFT, name: ' Left ' }).name).toBe('Left');
});

test('a blank location is stored as null', () => {
  expect(toMachineInput({ ...DRAFT, location: '  ' }).location).toBeNull();
});

describe('getNextMachineDraft', () => {
  test('keeps the type and the location', () => {
    expect(getNextMachineDraft(DRAFT)).toMatchObject({
      location: 'Basement',
      machineType: 'dryer',
    });
  });

  test.each([
    [0, 1],
    [7, 0],
  ])('follows the color at index %i with the one at index %i', (index, nextIndex) => {
    const draft = getNextMachineDraft({ ...DRAFT, color: MACHINE_COLORS[index].hex });

    expect(draft.color).toBe(MACHINE_COLORS[nextIndex].hex);
  });

  test.each([
    ['Washer 3', 'Washer 4'],
    ['W09', 'W10'],
    ['#007', '#008'],
    ['99', '100'],
    ['Floor 2 no. 9', 'Floor 2 no. 10'],
    ['SN 12345678901234567890', 'SN 12345678901234567891'],
    ['2nd floor', ''],
  ])('follows the name %j with %j', (name, expected) => {
    expect(getNextMachineDraft({ ...DRAFT, name }).name).toBe(expected);
  });
});
