import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBody } from './read-body';

function* inChunks(text, size) {
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += size) yield bytes.subarray(start, start + size);
}

const text = fc
  .array(fc.constantFrom('},', '{', '"', '\\', ']}', '豊玉北', '𠮷'))
  .map((parts) => parts.join(''));
const rows = fc
  .array(fc.record({ Remarks: text, Type: fc.oneof(text, fc.constant([{}, { data: [{}, {}] }])) }), {
    minLength: 1,
  })
  .map((some) => Array.from({ length: 3000 }, (_, index) => ({ ...some[index % some.length], index })));
const body = fc.tuple(rows, fc.nat(3), fc.nat(1)).map(([data, layout, indent]) => {
  const layouts = [
    { status: 'OK', data },
    { data, status: 'OK' },
    { notes: data, data },
    { data, notes: data },
  ];
  return JSON.stringify(layouts[layout], null, indent);
});
const chunkSize = fc.integer({ min: 500, max: 70_000 });

test('a body read in batches equals the same body parsed whole', async () => {
  await fc.assert(
    fc.asyncProperty(body, chunkSize, async (json, size) => {
      const data = [];
      const rest = await readBody(inChunks(json, size), (row) => data.push(row));
      expect(JSON.stringify({ ...rest, data })).toBe(JSON.stringify(JSON.parse(json)));
    }),
    { numRuns: 30 },
  );
});

test('a body that stops short anywhere is not taken for a shorter list of rows', async () => {
  await fc.assert(
    fc.asyncProperty(body, chunkSize, fc.integer({ min: 1, max: 80_000 }), async (json, size, lost) => {
      expect(await readBody(inChunks(json.slice(0, -lost), size), () => {})).toBeNull();
    }),
    { numRuns: 30 },
  );
});
