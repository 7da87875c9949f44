import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { runAtOnce } from '@/domain/estimate/steps';
import { normaliseRow } from '@/domain/normalise';
import { saleColumns } from './csv-columns';
import { writeCsv } from './write-csv';

const LAND = {
  Type: '宅地(土地)',
  Municipality: '練馬区',
  DistrictName: '豊玉北',
  TradePrice: '170000000000',
  Area: '100',
  Breadth: '6.5',
  Period: '2024年第2四半期',
};

function textOf(columns, rows) {
  let text = '';
  runAtOnce(writeCsv(columns, rows, (piece) => (text += piece)));
  return text;
}

const recordsOf = (text) => Papa.parse(text, { header: true, skipEmptyLines: true, newline: '\r\n' }).data;

function exported(fields, { language = 'en', origin = 'mlit' } = {}) {
  const sale = normaliseRow({ ...LAND, ...fields }, { origin, category: '01', municipalityCode: '13120' });
  return recordsOf(textOf(saleColumns(language), [sale]))[0];
}

const NOTE_COLUMNS = [
  ['note', (note) => note],
  ['one', () => 1],
];
const notesAfterExport = (notes) => recordsOf(textOf(NOTE_COLUMNS, notes)).map(({ note }) => note);

test('a file starts with a byte order mark and one header row, and leaves numbers bare', () => {
  expect(textOf(NOTE_COLUMNS, ['駅近'])).toBe('\ufeffnote,one\r\n駅近,1\r\n');
  expect(exported({})).toMatchObject({
    District: '豊玉北',
    Year: '2024',
    'Price (JPY)': '170000000000',
    'Price per m² (JPY)': '1700000000',
    'Road width (m)': '6.5',
    'Building year': '',
    'Capped values': '',
  });
});

test('headers and words are in the language asked for', () => {
  expect(exported({ LandShape: '台形' })['Land shape']).toBe('Trapezoid');
  expect(exported({ LandShape: '台形' }, { language: 'ja' })).toMatchObject({
    土地の形状: '台形',
    '土地面積（m²）': '100',
  });
});

test('a capped value stays a number, and is marked beside it', () => {
  expect(exported({ Area: '9999', Frontage: '9999.9', BuildingYear: '戦前' })).toMatchObject({
    'Land area (m²)': '2000',
    'Frontage (m)': '50',
    'Capped values':
      'Land area: this or more; Frontage: this or more; Unit prices: at most this; Building year: pre-war',
  });
});

test('a value that could not be read is written as published', () => {
  expect(exported({ Type: '離島', Area: '約1ha' })).toMatchObject({
    Type: '離島',
    'Land area (m²)': '約1ha',
  });
});

test('real rows are credited to MLIT, and invented ones never are', () => {
  expect(exported({}, { origin: 'recordings' }).Source).toContain('国土交通省');
  for (const language of ['en', 'ja']) {
    expect(JSON.stringify(exported({}, { origin: 'sample', language }))).not.toMatch(/国土交通省|MLIT/i);
  }
});

test('text that a spreadsheet would run stays text', () => {
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', ' =1', '\t=1', '\n=1', '＝1+1'];
  expect(notesAfterExport(formulas)).toEqual(formulas.map((formula) => `'${formula}`));
});

test('any notes come back whole, one to a row', () => {
  const note = fc
    .string({ unit: fc.constantFrom('"', ',', '\n', '\r', ' ', '=', '𠮷', 'あ') })
    .map((text) => `a${text}`);
  fc.assert(
    fc.property(
      fc.array(note, { maxLength: 450, size: 'max' }),
      (notes) => void expect(notesAfterExport(notes)).toEqual(notes),
    ),
  );
});

test('a step reads only a few rows, and reports them', () => {
  let [read, reported] = [0, 0];
  const steps = writeCsv([['row', () => ++read]], new Array(100_000), (_, done) => (reported = done));
  steps.next();
  expect(read).toBeLessThan(500);
  expect(reported).toBe(read);
});
