import { MLIT_FIELDS, type MlitRow } from '@/domain/mlit-row';

const ROWS_PER_PAGE = 512;
const BLANK_ROW = Object.fromEntries(MLIT_FIELDS.map((field) => [field, '']));

/**
 * Holds rows outside the heap while the rest of a reply arrives. As objects they would outlive the young
 * generation, and the heap would grow to several times their size.
 */
export function createRowPool() {
  const values: string[] = [];
  const ids = new Map<string, number>();
  const pages: Uint32Array[] = [];
  let size = 0;

  const pageOf = (index: number) =>
    (pages[Math.floor(index / ROWS_PER_PAGE)] ??= new Uint32Array(ROWS_PER_PAGE * MLIT_FIELDS.length));
  const firstCellOf = (index: number) => (index % ROWS_PER_PAGE) * MLIT_FIELDS.length;

  function idOf(value: string): number {
    let id = ids.get(value);
    if (id === undefined) ids.set(value, (id = values.push(value) - 1));
    return id;
  }

  return {
    /** Gives the row's index. A field that is not a string is made one. */
    add(row: MlitRow): number {
      const page = pageOf(size);
      let cell = firstCellOf(size);
      for (const field of MLIT_FIELDS) page[cell++] = idOf(String(row[field] ?? ''));
      return size++;
    },

    rowAt(index: number): MlitRow {
      const [row, page] = [{ ...BLANK_ROW }, pageOf(index)];
      let cell = firstCellOf(index);
      for (const field of MLIT_FIELDS) row[field] = values[page[cell++]!]!;
      return row;
    },
  };
}
