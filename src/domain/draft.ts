const MAX_NAME_LENGTH = 40;

/** Only whitespace, zero-width characters and direction marks, which pasted text often carries. */
const BLANK_TEXT = /^[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]*$/;

/** The message for each field of a draft. A valid field has none. */
export type DraftErrors<Draft> = Partial<Record<keyof Draft, string>>;

/** The zero of each script that a phone's number pad can type. The other nine digits follow it. */
const ZERO_DIGITS = [
  '0',
  '٠',
  '۰',
  '०',
  '০',
  '੦',
  '૦',
  '୦',
  '௦',
  '౦',
  '೦',
  '൦',
  '๐',
  '໐',
  '༠',
  '၀',
  '០',
  '０',
];

/** Returns 0 for a blank text, and NaN for anything but a whole number. */
export function parseWholeNumber(text: string): number {
  return [...text.trim()].reduce((value, character) => value * 10 + parseDigit(character), 0);
}

function parseDigit(character: string): number {
  const offsets = ZERO_DIGITS.map((zero) => character.charCodeAt(0) - zero.charCodeAt(0));
  return offsets.find((offset) => offset >= 0 && offset <= 9) ?? NaN;
}

/** Trims the text, and turns pasted line breaks, tabs and repeated spaces into one space. */
export function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function validateLength(text: string, maxLength: number): string | undefined {
  const length = [...normalizeText(text)].length;
  return length > maxLength
    ? `Use at most ${maxLength} characters (this has ${length})`
    : undefined;
}

export function validateName(name: string): string | undefined {
  return BLANK_TEXT.test(name) ? 'Enter a name' : validateLength(name, MAX_NAME_LENGTH);
}
