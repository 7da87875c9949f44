import { expect, test } from 'vitest';
import { between, countryRows, rowsFor } from '../test/proxy/country';
import { startStandIn } from '../test/proxy/start-proxy';

async function call(query, key) {
  const standIn = await startStandIn();
  const headers = { 'Ocp-Apim-Subscription-Key': key ?? standIn.key };
  const response = await fetch(`${standIn.url}/XIT001?${query}`, { headers });
  return [response.status, await response.json()];
}

test('a year with no quarter or category gives all of both', async () => {
  const data = between('2024Q1', '2024Q4').flatMap((quarter) => countryRows('13', quarter));
  expect(await call('year=2024&area=13')).toEqual([200, { status: 'OK', data }]);
});

test('a city, a quarter and a category narrow the rows', async () => {
  const [data] = rowsFor('13101', between('2024Q2'), '02');
  expect(await call('year=2024&quarter=2&city=13101&priceClassification=02')).toEqual([
    200,
    { status: 'OK', data },
  ]);
});

test('no data is a 404, a missing parameter a 400 and a wrong key a 401', async () => {
  expect(await call('year=2010&area=13')).toEqual([404, { message: '検索結果がありません。' }]);
  expect(await call('year=2024')).toEqual([400, { message: expect.any(Object) }]);
  expect(await call('year=2024&area=13', 'wrong')).toEqual([401, expect.anything()]);
});
