import { group } from 'd3-array';
import type { Polygon } from 'geojson';
import { currentMunicipalityCode } from '@/geography/ward-changes';
import { assignPlots, type Owner } from './assign-plots';
import { joinSpellings } from './join-spellings';
import type { SourceMunicipality } from './municipalities';
import { plotsOf } from './plots';
import { readCensusAreas, type CensusArea } from './sources';
import { readTowns, type Town } from './towns';

/** The census areas of one name and one town. */
export interface Piece {
  name: string;
  owner: Owner | undefined;
  polygons: Polygon[];
}

/** A municipality's ground, shared out among its towns. */
export interface Survey {
  code: string;
  towns: Town[];
  pieces: Piece[];
  water: Polygon[];
}

export async function readAreas(
  sourceDir: string,
  { code, censusCodes }: SourceMunicipality,
): Promise<CensusArea[]> {
  const areasOf = async (censusCode: string) =>
    (await readCensusAreas(sourceDir, censusCode)).filter(
      ({ name }) => censusCode === code || currentMunicipalityCode(censusCode, name) === code,
    );
  return (await Promise.all(censusCodes.map(areasOf))).flat();
}

export async function surveyMunicipality(
  sourceDir: string,
  municipality: SourceMunicipality,
): Promise<Survey> {
  const { code, townRows } = municipality;
  const areas = await readAreas(sourceDir, municipality);
  const plots = plotsOf(areas.filter(({ isWater }) => !isWater));
  const towns = joinSpellings(
    readTowns(townRows),
    plots.map(({ name }) => name),
  );
  const owners = assignPlots(plots, towns);
  const alike = group(plots, (plot) => `${plot.name}/${owners.get(plot)?.town.name ?? ''}`);
  return {
    code,
    towns,
    pieces: Array.from(alike.values(), (each) => ({
      name: each[0]!.name,
      owner: owners.get(each[0]!),
      polygons: each.flatMap(({ polygons }) => polygons),
    })),
    water: areas.filter(({ isWater }) => isWater).map(({ polygon }) => polygon),
  };
}
