import { group } from 'd3-array';
import { mergeArcs } from 'topojson-client';
import { GEOGRAPHY_VERSION, type MunicipalityFile, type TownEntry } from '@/geography/file-formats';
import { outlineOf, type PieceShape } from '@/geography/pieces';
import { innermostPoint, middlePoint, onGrid } from '@/geography/shapes';
import type { Drawing } from './draw-pieces';
import type { Survey } from './survey';
import type { Town } from './towns';

/** MLIT names a 小字 only where it ranks as a town: under a former 町, as a 町 itself, or with no 大字 above it. */
const sectionsOf = ({ name, rows }: Town): MunicipalityFile['sections'] =>
  rows.flatMap(({ section, point }) =>
    section && point && (!name || name.endsWith('町') || section.endsWith('町'))
      ? [[name + section, onGrid(point)]]
      : [],
  );

export function municipalityFile(survey: Survey, drawing: Drawing): MunicipalityFile {
  const drawn = drawing.objects.pieces.geometries.filter(({ type }) => type) as PieceShape[];
  const shapes = drawn.map(({ id, ...shape }) => shape);
  const pieces = drawn.map(({ id }, position) => ({ ...survey.pieces[Number(id)]!, position }));
  const topology: MunicipalityFile['topology'] = {
    ...drawing,
    objects: {
      pieces: { type: 'GeometryCollection', geometries: shapes },
      outline: mergeArcs(drawing, shapes),
    },
  };

  function groundOf(own: { position: number }[]) {
    const positions = own.map(({ position }) => position);
    return { pieces: positions, pin: innermostPoint(outlineOf(topology, positions).coordinates) };
  }

  const piecesByTown = group(pieces, ({ owner }) => owner?.town);
  const towns = survey.towns
    .filter(({ name }) => name)
    .map((town): TownEntry => {
      const own = piecesByTown.get(town) ?? [];
      const point = own.some(({ owner }) => owner!.by === 'name') ? undefined : middlePoint(town.points);
      return {
        name: town.name,
        romaji: town.romaji ?? undefined,
        hasChome: town.rows.every((row) => row.town.name.includes('丁目')) || undefined,
        point: point && onGrid(point),
        ...(own.length > 0 && {
          ...groundOf(own),
          isInferred: own.every(({ owner }) => owner!.by === 'points') || undefined,
        }),
      };
    });
  const townNames = new Set(towns.map(({ name }) => name));
  const ownerless = (piecesByTown.get(undefined) ?? []).filter(({ name }) => name && !townNames.has(name));
  const censusOnly = Array.from(
    group(ownerless, ({ name }) => name),
    ([name, own]) => ({ name, ...groundOf(own) }),
  );

  return {
    version: GEOGRAPHY_VERSION,
    topology,
    pieceNames: pieces.map(({ name, owner }) => (owner?.by === 'name' ? '' : name)),
    towns: [...towns, ...censusOnly],
    sections: survey.towns.flatMap(sectionsOf),
  };
}
