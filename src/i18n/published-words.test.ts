import { expect, test } from 'vitest';
import { listRecordings, readRecording, recordingsDir } from '../../dev/recordings';
import { hasRealData } from '../../test/real-data';
import { translatePublished } from './published-words';

test('a list is translated part by part, and a word never seen stays as published', () => {
  expect(translatePublished('ＳＲＣ、木造、石造', 'en')).toBe('SRC, Wooden, 石造');
  expect(translatePublished('ＳＲＣ、木造', 'ja')).toBe('ＳＲＣ、木造');
});

test.skipIf(!hasRealData)("every word of the recordings' closed vocabularies has its English", () => {
  const fields = [
    'Region',
    'LandShape',
    'Structure',
    'Use',
    'Purpose',
    'Direction',
    'Classification',
    'CityPlanning',
    'Remarks',
  ];
  const words = new Set();
  for (const { prefecture, quarter } of listRecordings(recordingsDir())) {
    for (const row of readRecording(recordingsDir(), prefecture, quarter))
      for (const field of fields) words.add(row[field]);
  }
  expect(words.size).toBeGreaterThan(80);
  expect([...words].filter((word) => /[^ -~]/.test(translatePublished(word, 'en')))).toEqual([]);
});
