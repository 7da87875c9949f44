import { group } from 'd3-array';
import { merge, mergeArcs } from 'topojson-client';
import type { MultiPolygon } from 'topojson-specification';
import { withoutChome } from '@/geography/district-name';
import {
  GEOGRAPHY_VERSION,
  INDEX_PATH,
  municipalityPath,
  prefectureCodeOf,
  type IndexFile,
  type MunicipalityFile,
} from '@/geography/file-formats';
import { currentMunicipalityCode, isFormerWard } from '@/geography/ward-changes';
import { mergeAreas, type LabelledArea } from './merge-areas';
import { readSourceMunicipalities } from './municipalities';
import { municipalityRomaji, prefectureRomaji, townRomaji } from './romaji';
import { boundsOf, innermostPoint } from './shapes';
import { readCensusAreas } from './sources';
import { writeGeodata } from './write-geodata';

export interface GeographyBuild {
  /** Holds the downloads. It is only read. */
  sourceDir: string;
  outDir: string;
  /** Two-digit codes. By default, all that the sources hold. */
  prefectures?: readonly string[];
  /** Counts municipalities. */
  onProgress?: (done: number, total: number) => void;
}

export async function buildGeography({
  sourceDir,
  outDir,
  prefectures,
  onProgress,
}: GeographyBuild): Promise<void> {
  const all = await readSourceMunicipalities(sourceDir, prefectures);
  const index: IndexFile = { version: GEOGRAPHY_VERSION, prefectures: {}, municipalities: [] };
  for (const sheet of group(all, ({ code }) =>
    isFormerWard(code) ? 'former' : prefectureCodeOf(code),
  ).values()) {
    const areas: LabelledArea[] = [];
    for (const { code, censusCodes } of sheet) {
      for (const censusCode of censusCodes) {
        for (const { name, isWater, polygon } of await readCensusAreas(sourceDir, censusCode)) {
          const belongs = censusCode === code || currentMunicipalityCode(censusCode, name) === code;
          if (belongs && !isWater) areas.push({ code, label: withoutChome(name), polygon });
        }
      }
    }
    const topologies = await mergeAreas(areas);
    for (const { code, name, romaji, prefecture, townRows } of sheet) {
      const topology = topologies.get(code)!;
      const pieces = topology.objects[code]!;
      const shapes = pieces.geometries as MultiPolygon<{ label: string }>[];
      const readings = new Map(
        townRows.map(({ town }) => [withoutChome(town.name), townRomaji(town.romaji)]),
      );
      const file: MunicipalityFile = {
        version: GEOGRAPHY_VERSION,
        topology: { ...topology, objects: { pieces, outline: mergeArcs(topology, shapes) } },
        towns: shapes.flatMap((shape, at) => {
          const { label } = shape.properties!;
          const { coordinates } = merge(topology, [shape]);
          return label && coordinates.length > 0
            ? [[label, readings.get(label) ?? null, innermostPoint(coordinates), [at]]]
            : [];
        }),
      };
      await writeGeodata(outDir, municipalityPath(code), file);
      const { coordinates } = merge(topology, shapes);
      index.prefectures[prefectureCodeOf(code)] = [prefecture.name, prefectureRomaji(prefecture.romaji)];
      index.municipalities.push([
        code,
        name,
        municipalityRomaji(romaji),
        innermostPoint(coordinates),
        boundsOf(coordinates.flat(2)),
      ]);
    }
    onProgress?.(index.municipalities.length, all.length);
  }
  index.municipalities.sort(([a], [b]) => Number(a) - Number(b));
  await writeGeodata(outDir, INDEX_PATH, index);
}
