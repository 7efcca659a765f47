import fc from 'fast-check';
import Papa from 'papaparse';

import { createLayout } from '../../../dev/sampleLayouts';
import { createRideCsvFile } from '../../../src/core/rides/rideCsv';
import type { RideRecord } from '../../../src/models/Ride';
import { createRideRecord } from '../../support/rideRecords';

const LAPS_MS = [[8500, 8600, 8400, 8609], 19_000];
const BPM_BY_LAP_INDEX = new Map([[1, 162]]);

function createCsvText(record: RideRecord, decimalSeparator = '.'): string {
  return createRideCsvFile(record, BPM_BY_LAP_INDEX, decimalSeparator).text;
}

function exportAndReadNote(note: string): string | undefined {
  const text = createCsvText(createRideRecord(LAPS_MS, { note }));
  const options = { header: true, delimiter: ',', newline: '\r\n' } as const;
  return Papa.parse<Record<string, string>>(text, options).data[0]?.Note;
}

it('has one row for each lap, with its sections and heart rate', () => {
  const text = createCsvText(createRideRecord(LAPS_MS, { note: 'Fast ice', iceQuality: 4 }));

  expect(text.slice(1).split('\r\n')).toEqual([
    'Lap,Start,Time (s),Distance (m),Speed (km/h),Lane,Status,Avg heart rate (bpm),' +
      'Corner 1 (s),Corner 1 (km/h),Back straight (s),Back straight (km/h),' +
      'Corner 2 (s),Corner 2 (km/h),Home straight (s),Home straight (km/h),Ice quality (1-5),Note',
    '1,2027-01-09 19:05:00,34.10,400,42.2,Inner,Best lap,162,' +
      '8.50,42.4,8.60,41.9,8.40,42.9,8.60,41.8,4,Fast ice',
    '2,2027-01-09 19:05:34,19.00,400,75.8,Inner,Too short,,,,,,,,,,,',
  ]);
});

it('writes a time over a minute in seconds', () => {
  expect(createCsvText(createRideRecord([84_309]))).toContain(',84.30,');
});

it('uses semicolons and decimal commas where the decimal separator is a comma', () => {
  const text = createCsvText(createRideRecord(LAPS_MS, { note: 'Lap 1. Good' }), ',');

  expect(text.split('\r\n')[1]).toBe(
    '1;2027-01-09 19:05:00;34,10;400;42,2;Inner;Best lap;162;' +
      '8,50;42,4;8,60;41,9;8,40;42,9;8,60;41,8;;Lap 1. Good',
  );
});

it('starts with a byte order mark, so that Excel reads UTF-8', () => {
  expect(createCsvText(createRideRecord(LAPS_MS))).toMatch(/^\uFEFFLap,/);
});

it.each([
  '=1+1',
  '+31 6 1234',
  '-5 °C outside',
  '@coach',
  '\t=1+1',
  '  =1+1',
  '\n=1+1',
  '=1+1\nsecond line',
  '＝1+1',
])('marks the note %j as text', (note) => {
  expect(exportAndReadNote(note)).toBe(`'${note}`);
});

it('marks a section name that starts like a formula as text', () => {
  const layout = createLayout([{ name: '=Oval', kind: 'corner', distanceM: 400 }]);

  expect(createCsvText(createRideRecord([34_000], { layout }))).toContain(`"'=Oval (s)"`);
});

it('keeps any other note as it was typed', () => {
  const unit = fc.constantFrom('a', 'é', '氷', '⛸️', '😀', ',', ';', '"', ' ', '\n', '\r\n', '=');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(exportAndReadNote(`Ĳs ${text}`)).toBe(`Ĳs ${text}`);
    }),
  );
});

it.each([
  { isTest: false, expectedName: 'lapboard-2027-01-09-1905.csv' },
  { isTest: true, expectedName: 'lapboard-test-2027-01-09-1905.csv' },
])('names the file $expectedName', ({ isTest, expectedName }) => {
  const file = createRideCsvFile(createRideRecord(LAPS_MS, { isTest }), new Map(), '.');

  expect(file).toMatchObject({ name: expectedName, mimeType: 'text/csv' });
});
