import { median, range } from 'd3-array';
import { afterEach, expect, test, vi } from 'vitest';
import { quarterOf } from '@/domain/quarter';
import { readType, readYear } from '@/domain/read-field';
import * as vocabulary from '@/domain/vocabulary';
import { sampleNewestQuarter, sampleRows } from './transactions';

const newest = sampleNewestQuarter();
const rows = range(20).flatMap((back) => sampleRows('13', newest - back));
const seen = (field, groupsOf = (text) => [text]) =>
  new Set(rows.flatMap((row) => groupsOf(row[field]) ?? []));

afterEach(() => vi.useRealTimers());

test('there are rows only for Tokyo’s last twenty quarters', () => {
  expect(seen('Period').size).toBe(20);
  expect([sampleRows('14', newest), sampleRows('13', newest + 1), sampleRows('13', newest - 20)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('the newest quarter follows the date, and its prices do not', () => {
  const prices = () => sampleRows('13', sampleNewestQuarter()).map((row) => row.TradePrice);
  const today = prices();
  vi.setSystemTime('2041-08-15');
  expect(sampleNewestQuarter()).toBe(quarterOf(2041, 1));
  expect(prices()).toEqual(today);
});

test('the choices in the filter have sales', () => {
  expect(seen('PriceCategory').size).toBe(2);
  expect(seen('Type', readType)).toEqual(
    new Set(['condominium', 'landWithBuilding', 'land', 'farmland', 'forest']),
  );
  expect(seen('FloorPlan', vocabulary.floorPlansOf)).toEqual(new Set(vocabulary.FLOOR_PLANS));
  expect(seen('Structure', vocabulary.structuresOf)).toEqual(new Set(vocabulary.STRUCTURES));
  expect(seen('Use', vocabulary.usesOf)).toEqual(new Set(vocabulary.USES));
  expect(seen('CityPlanning', vocabulary.zonesOf).size).toBe(13);
  expect(seen('Remarks', vocabulary.isAuctionOrRelatedParty).size).toBe(2);
});

test('the rows hold MLIT’s oddities', () => {
  expect([...seen('Area')]).toEqual(expect.arrayContaining(['9999', '8888']));
  expect(seen('TotalFloorArea')).toContain('9999');
  expect(seen('Frontage')).toContain('9999.9');
  expect(seen('BuildingYear')).toContain('戦前');
  expect(new Set(rows.map((row) => JSON.stringify(row))).size).toBeLessThan(rows.length);
});

test('flats get cheaper with age and with distance from the centre', () => {
  const flats = rows.filter((row) => readType(row.Type) === 'condominium' && row.BuildingYear);
  const perSqm = (isWanted) => median(flats.filter(isWanted), (row) => row.TradePrice / row.Area);
  const inWard = (name) => perSqm((row) => row.Municipality === name);
  const ofDecade = (decade) =>
    perSqm((row) => Math.floor((parseInt(row.Period) - readYear(row.BuildingYear)) / 10) === decade);
  expect(inWard('新宿区')).toBeGreaterThan(inWard('中野区'));
  expect(inWard('中野区')).toBeGreaterThan(inWard('練馬区'));
  expect(ofDecade(0)).toBeGreaterThan(ofDecade(2));
  expect(ofDecade(2)).toBeGreaterThan(ofDecade(4));
});
