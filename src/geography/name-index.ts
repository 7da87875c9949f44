import { foldName, withoutOaza } from './district-name';
import type { MunicipalityFile, TownEntry } from './file-formats';

/** Where two claims meet, the kind that comes first here keeps the ground. */
export const CLAIM_KINDS = ['census-name', 'town', 'group'] as const;

/** The place that a name stands for, and the ground that it has when no other name is there. */
export interface Claim extends TownEntry {
  kind: (typeof CLAIM_KINDS)[number];
}

export interface Named {
  entry: TownEntry;
  folded: string;
  /** Folded, and without 大字 and 字. */
  loose: string;
}

export type NameIndex = Record<'towns' | 'pieces' | 'sections', Named[]>;

function named(entry: TownEntry): Named {
  const folded = foldName(entry.name);
  return { entry, folded, loose: withoutOaza(folded) };
}

export const indexNames = ({ towns, pieceNames, sections }: MunicipalityFile): NameIndex => ({
  towns: towns.map(named),
  pieces: pieceNames.flatMap((name, piece) => (name ? [named({ name, pieces: [piece] })] : [])),
  sections: sections.map(([name, point]) => named({ name, point })),
});

export const piecesOf = (members: readonly Named[]): number[] =>
  [...new Set(members.flatMap(({ entry }) => entry.pieces ?? []))].sort((a, b) => a - b);
