import { randomLcg, randomNormal } from 'd3-random';
import { layOutPlots, type Plot } from './ground';
import { createNamer, NAMESAKE, type Name } from './names';
import type { LngLat, Ward } from './wards';

export interface SampleDistrict extends Name {
  ward: Ward;
  /** `null` for a district that is newer than the census. */
  outline: LngLat[] | null;
  /** `null` for a district that the gazetteer lacks too. */
  point: LngLat | null;
  kmFromCentre: number;
  hasStation: boolean;
  /** What its prices are multiplied by, beyond distance and ward. */
  premium: number;
  /** 0.03 is 3% a year. */
  yearlyGrowth: number;
  /** Its share of the sales; 1 is typical. */
  activity: number;
}

const WARDS_WITH_NAMESAKE = ['13113', '13114', '13119'];
const WARDS_WITH_POINT_ONLY = ['13108', '13112', '13121'];
const WARDS_WITH_UNLOCATED = ['13108', '13111'];

function inventDistricts(): SampleDistrict[] {
  const random = randomLcg(0.23);
  const normal = randomNormal.source(random)();
  const nextName = createNamer(random);
  const plots = layOutPlots(random);
  const firstPlotOf = (code: string) => plots.find(({ ward }) => ward.code === code)!;
  const namesakePlots = WARDS_WITH_NAMESAKE.map(firstPlotOf);

  const invent = (plot: Plot, name: Name, hasStation = false): SampleDistrict => ({
    ...plot,
    ...name,
    hasStation,
    premium: Math.exp(0.11 * normal()) * (hasStation ? 1.1 : 0.97),
    yearlyGrowth: 0.065 - 0.003 * plot.kmFromCentre + 0.025 * normal(),
    activity: Math.exp(0.6 * normal()) * (hasStation ? 1.5 : random() < 0.06 ? 0.1 : 0.85),
  });
  const carveOut = (plot: Plot): SampleDistrict => {
    const [[lng, lat], corner] = [plot.point, plot.outline[0]!];
    return {
      ...invent(plot, nextName()),
      outline: null,
      point: [(lng + corner[0]) / 2, (lat + corner[1]) / 2],
    };
  };

  return [
    ...plots.map((plot) =>
      namesakePlots.includes(plot) ? invent(plot, NAMESAKE) : invent(plot, nextName(), random() < 0.3),
    ),
    ...WARDS_WITH_POINT_ONLY.map(firstPlotOf).map(carveOut),
    ...WARDS_WITH_UNLOCATED.map(firstPlotOf).map((plot) => ({ ...carveOut(plot), point: null })),
  ];
}

let districts: SampleDistrict[] | undefined;

/** The invented districts of Tokyo's wards, the same on every run. */
export const sampleDistricts = (): SampleDistrict[] => (districts ??= inventDistricts());
