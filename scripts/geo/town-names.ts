import { NUMBER, withoutChome, withoutNotes, withoutOaza } from '@/geography/district-name';

const CHO = new RegExp(`${NUMBER}丁$`);

/** The town that each of a municipality's census or gazetteer names is in, position for position. */
export function townNames(names: readonly string[]): string[] {
  const bare = names.map(withoutNotes);
  const all = new Set(bare);
  return bare.map((name) => {
    // Sakai writes 丁 for 丁目. Elsewhere it ends real names (上八丁), and those have no first 丁.
    const stem = name.replace(CHO, '');
    const isNumbered =
      stem !== name && withoutOaza(stem) && (all.has(`${stem}一丁`) || all.has(`${stem}二丁`));
    return isNumbered ? stem : withoutChome(name);
  });
}
