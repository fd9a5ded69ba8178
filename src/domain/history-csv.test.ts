import { parse } from 'papaparse';

import { buildRun } from '../../test/domain-builders';
import { formatHistoryCsv } from './history-csv';

function exportAndParse(overrides) {
  const content = formatHistoryCsv([buildRun(overrides)], 'Europe/Berlin');
  const { data, errors } = parse(content, { header: true, delimiter: ',' });
  expect(errors).toEqual([]);
  return data[0];
}

test('a row has the times in the current zone and names the start zone', () => {
  const row = exportAndParse({
    status: 'unloaded',
    unloadedAtUtc: '2027-01-11T23:10:30.000Z',
    timeZone: 'Asia/Tokyo',
  });

  expect(row).toEqual({
    Machine: 'Washer',
    Cycle: 'Cotton',
    Outcome: 'Unloaded',
    Start: '2027-01-11 13:05:00',
    End: '2027-01-11 14:35:00',
    Unloaded: '2027-01-12 00:10:30',
    Minutes: '90',
    'Time zone': 'Europe/Berlin',
    'Started in time zone': 'Asia/Tokyo',
  });
});

test('a cancelled run ends at its stop and has no unload time', () => {
  const row = exportAndParse({ status: 'cancelled', cancelledAtUtc: '2027-01-11T12:25:00.000Z' });

  expect(row).toMatchObject({ End: '2027-01-11 13:25:00', Minutes: '20', Unloaded: '' });
});

test('the minutes are 0 when a clock change put the end before the start', () => {
  expect(exportAndParse({ plannedEndUtc: '2027-01-11T11:00:00.000Z' }).Minutes).toBe('0');
});

test.each(['Wäsche à 60°', '洗濯機 🧺', 'The "big" one', 'Left, top; new', 'Wash+Dry'])(
  'the name %j is read back unchanged',
  (name) => {
    const row = exportAndParse({ machineNameSnapshot: name, cycleNameSnapshot: name });

    expect(row).toMatchObject({ Machine: name, Cycle: name });
  },
);

test.each(['=1+1', '+40', '-18', '@home', '="a","b"'])(
  'the name %j is marked as text, so that a spreadsheet does not evaluate it',
  (name) => {
    const row = exportAndParse({ machineNameSnapshot: name, cycleNameSnapshot: name });

    expect(row).toMatchObject({ Machine: `'${name}`, Cycle: `'${name}` });
  },
);

test('the file starts with a byte order mark and the header', () => {
  expect(formatHistoryCsv([], 'Europe/Berlin')).toMatch(/^\uFEFFMachine,Cycle,/);
});
