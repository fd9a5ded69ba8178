import { normalizeText, parseWholeNumber, validateName } from './draft';

test.each([
  ['', 0],
  ['  ', 0],
  [' 007 ', 7],
  ['٤٥', 45],
  ['۴۵', 45],
  ['४५', 45],
  ['４５', 45],
])('parseWholeNumber(%j) is %i', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each(['1.5', '1,5', '-1', '1e2', '0x1', '1 0', '5 min', '½'])(
  'parseWholeNumber(%j) is NaN',
  (text) => {
    expect(parseWholeNumber(text)).toBeNaN();
  },
);

test('normalizeText turns pasted whitespace into single spaces', () => {
  expect(normalizeText(' Basement\r\n\tleft\u00A0 ')).toBe('Basement left');
});

test.each(['Wäsche 60°', '洗濯機', 'غسالة', '👨‍👩‍👧', '3', 'a'.repeat(40), '🧺'.repeat(40)])(
  'accepts the name %j',
  (name) => {
    expect(validateName(name)).toBeUndefined();
  },
);

test.each([
  ['nothing', ''],
  ['whitespace', ' \n\u00A0'],
  ['a zero-width space', '\u200B'],
  ['a direction mark and a space', '\u200F '],
])('rejects a name that consists of %s', (_, name) => {
  expect(validateName(name)).toBe('Enter a name');
});

test('rejects a name of 41 characters', () => {
  expect(validateName('a'.repeat(41))).toBe('Use at most 40 characters (this has 41)');
});

test('surrounding whitespace does not count toward the length of a name', () => {
  expect(validateName(` ${'a'.repeat(40)} `)).toBeUndefined();
});
