import { COTTON } from '../../test/test-app';
import {
  createCycleDraft,
  toCycle,
  toCycleDraft,
  validateCycleDraft,
  validateTimeLeftDraft,
} from './cycle-draft';

function buildDraft(overrides) {
  return { ...toCycleDraft(COTTON), ...overrides };
}

describe('duration', () => {
  test.each([
    ['', '1', 60],
    ['2', '', 7200],
    ['9', '59', 35_940],
    [' 01 ', '05', 3900],
    ['١', '٣٠', 5400],
  ])('hours=%j and minutes=%j is a valid cycle of %i s', (hours, minutes, durationSec) => {
    const draft = buildDraft({ hours, minutes });

    expect(validateCycleDraft(draft)).toEqual({});
    expect(toCycle(draft).durationSec).toBe(durationSec);
  });

  test('0 h 0 min has only the minimum-duration error, also with an early alert', () => {
    const draft = buildDraft({ hours: '0', minutes: '0', earlyAlertMin: '5' });

    expect(validateCycleDraft(draft)).toEqual({ minutes: 'A cycle must be at least 1 minute' });
  });

  test.each(['10', '1.5', '-1'])('rejects hours=%j', (hours) => {
    expect(validateCycleDraft(buildDraft({ hours }))).toEqual({
      hours: 'Hours must be a whole number from 0 to 9',
    });
  });

  test.each(['600', '1:30'])('rejects minutes=%j', (minutes) => {
    expect(validateCycleDraft(buildDraft({ minutes }))).toEqual({
      minutes: 'Minutes must be a whole number from 0 to 59',
    });
  });

  test.each([
    ['60', '1 h'],
    ['135', '2 h 15 min'],
  ])('the error for minutes=%j suggests %j', (minutes, suggestion) => {
    expect(validateCycleDraft(buildDraft({ hours: '', minutes })).minutes).toBe(
      `Minutes must be from 0 to 59. For ${minutes} minutes, enter ${suggestion}`,
    );
  });

  test('a time left of 0 is rejected with the time-left message', () => {
    expect(validateTimeLeftDraft({ hours: '', minutes: '' })).toEqual({
      minutes: 'Time left must be at least 1 minute',
    });
  });
});

describe('early alert', () => {
  test.each([
    ['', '1', ''],
    ['', '2', '1'],
    ['1', '1', '60'],
  ])('hours=%j and minutes=%j allow earlyAlertMin=%j', (hours, minutes, earlyAlertMin) => {
    expect(validateCycleDraft(buildDraft({ hours, minutes, earlyAlertMin }))).toEqual({});
  });

  test('must be shorter than the cycle', () => {
    const draft = buildDraft({ hours: '', minutes: '2', earlyAlertMin: '2' });

    expect(validateCycleDraft(draft)).toEqual({
      earlyAlertMin: 'Early alert must be shorter than the cycle',
    });
  });

  test.each(['61', '-1', '2,5'])('rejects earlyAlertMin=%j', (earlyAlertMin) => {
    expect(validateCycleDraft(buildDraft({ earlyAlertMin }))).toEqual({
      earlyAlertMin: 'Early alert must be a whole number from 0 to 60',
    });
  });
});

test('a blank name is rejected', () => {
  expect(validateCycleDraft(buildDraft({ name: ' ' }))).toEqual({ name: 'Enter a name' });
});

test('the name is trimmed', () => {
  expect(toCycle(buildDraft({ name: ' Eco 40 ' })).name).toBe('Eco 40');
});

test('a new draft takes the sound and the early alert from the preferences', () => {
  expect(createCycleDraft({ defaultSoundId: 'harp', defaultEarlyAlertMin: 10 })).toEqual({
    name: '',
    hours: '',
    minutes: '',
    earlyAlertMin: '10',
    soundId: 'harp',
  });
});

test('an unedited draft converts back to the same cycle', () => {
  const cycle = { ...COTTON, earlyAlertMin: 5 };

  expect(toCycle(toCycleDraft(cycle))).toEqual(cycle);
});
