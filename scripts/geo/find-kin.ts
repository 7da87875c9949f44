import { greatest, group } from 'd3-array';
import { foldName } from '@/geography/district-name';
import { boundsMeet } from '@/geography/viewport';
import { kinship, type Kinship } from './name-kinship';
import { metresApart, type Plot } from './plots';
import type { Town } from './towns';

/** A point this near counts as the plot's: the two sources draw borders a little differently. */
export const BESIDE_METRES = 150;
/** How far a town's nearest point may lie from a plot whose name leaves little doubt. */
const STRONG_TIE_METRES = 2000;

interface Tie extends Kinship {
  plot: Plot;
  town: Town;
  isStrong: boolean;
  metres: number;
}

/** The ties of one town that lie near its points or its own plots, or adjoin one that does. */
function borneOut(ties: Tie[], ownPlots: readonly Plot[]): Tie[] {
  const adjoins = (tie: Tie, plot: Plot) => boundsMeet(tie.plot.bounds, plot.bounds);
  const isAnchored = (tie: Tie) => {
    if (!tie.isStrong) return tie.metres <= BESIDE_METRES;
    if (tie.kind === 'section' || tie.town.points.length === 0) return true;
    return tie.metres <= STRONG_TIE_METRES || ownPlots.some((plot) => adjoins(tie, plot));
  };
  const reached = new Set(ties.filter(isAnchored));
  for (const from of reached) {
    for (const tie of ties) if (tie.shared === from.shared && adjoins(tie, from.plot)) reached.add(tie);
  }
  return [...reached];
}

/** In characters of shared name. Distance only breaks ties. */
const strength = ({ shared, isStrong, metres }: Tie) =>
  shared.length + (isStrong ? 1 : 0) + (metres === 0 ? 1.5 : 0) + 0.4 / (1 + metres);

interface KinSearch {
  /** Those that bear no town's name. */
  plots: readonly Plot[];
  towns: readonly Town[];
  /** The plots that do bear a town's name. */
  ownPlots: ReadonlyMap<Town, Plot[]>;
  within: ReadonlyMap<Plot, Town[]>;
}

/** For each plot with a name related to a town's nearby, that town; none if other towns' points contradict it. */
export function findKin({ plots, towns, ownPlots, within }: KinSearch): Map<Plot, Town | undefined> {
  const plotsByName = [...group(plots, ({ name }) => foldName(name))];
  const ties = towns.flatMap((town) => {
    const townName = foldName(town.name);
    const own = ownPlots.get(town) ?? [];
    const kin = plotsByName.flatMap(([name, alike]) => {
      const related = kinship(name, townName);
      // A town that the census knows by its own name has no other: 大字平出赤羽 is not in 大字赤羽.
      if (!related || (own.length > 0 && (related.kind === 'ending' || related.kind === 'overlap')))
        return [];
      const isStrong = related.kind === 'beginning' ? related.shared.length > 1 : related.kind !== 'overlap';
      return alike.map((plot) => ({ ...related, plot, town, isStrong, metres: metresApart(plot, town) }));
    });
    return borneOut(kin, own);
  });
  const stands = ({ kind, plot, metres }: Tie) =>
    (kind !== 'beginning' && kind !== 'overlap') ||
    metres <= BESIDE_METRES ||
    within.get(plot)!.every((town) => ownPlots.has(town));
  return new Map(
    Array.from(
      group(ties, ({ plot }) => plot),
      ([plot, rivals]) => [plot, greatest(rivals.filter(stands), strength)?.town],
    ),
  );
}
