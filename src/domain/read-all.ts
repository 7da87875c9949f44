/** More than the distinct areas, years or prices of a large search. */
const MAX_REMEMBERED = 4096;

const readingsByReader = new WeakMap<object, Map<string, unknown>>();

/** `texts` through a pure `reader`. Municipalities share most of their values, so readings are remembered. */
export function readAll<T>(texts: readonly string[], reader: (text: string) => T): T[] {
  const remembered = readingsByReader.get(reader) as Map<string, T> | undefined;
  const readings = remembered && remembered.size < MAX_REMEMBERED ? remembered : new Map<string, T>();
  readingsByReader.set(reader, readings);
  return texts.map((text) => {
    let reading = readings.get(text);
    if (reading === undefined) readings.set(text, (reading = reader(text)));
    return reading;
  });
}
