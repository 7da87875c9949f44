import { greatest, group } from 'd3-array';
import { foldName, withoutOaza } from '@/geography/district-name';
import { boundsMeet } from '@/geography/outline-in-view';
import { kinship, type Kinship } from './name-kinship';
import { metresApart, townsWithin, type Plot } from './plots';
import type { Town } from './towns';

/** How far a town's nearest point may lie from a plot whose name is a close or a loose kin of the town's. */
const CLOSE_KIN_METRES = 2000;
const LOOSE_KIN_METRES = 150;
/** The share of a plot's points that make it a town's with no help from its name. */
const CLEAR_MAJORITY = 2 / 3;

export interface Owner {
  town: Town;
  by: 'name' | 'kinship' | 'points';
}

interface Tie extends Kinship {
  plot: Plot;
  town: Town;
  metres: number;
}

/** The ties of one town that its points bear out: near a point, or adjoining a plot that is. */
function borneOut(ties: Tie[], ownPlots: Plot[]): Tie[] {
  const adjoins = (tie: Tie, plot: Plot) => boundsMeet(tie.plot.bounds, plot.bounds);
  const reached = new Set(
    ties.filter(
      (tie) =>
        tie.metres <= (tie.isClose ? CLOSE_KIN_METRES : LOOSE_KIN_METRES) ||
        (tie.isClose && tie.town.points.length === 0) ||
        (tie.shared.length > 1 && ownPlots.some((plot) => adjoins(tie, plot))),
    ),
  );
  for (const from of reached) {
    for (const tie of ties) if (tie.shared === from.shared && adjoins(tie, from.plot)) reached.add(tie);
  }
  return [...reached];
}

/** The longer the shared name the better. A point inside is worth a character or two, and distance breaks ties. */
const strength = ({ shared, isClose, metres }: Tie) =>
  shared.length + (isClose ? 1 : 0) + (metres === 0 ? 1.5 : 0) + 0.4 / (1 + metres);

/** Decides which town each of a municipality's plots is in. One that is left out stands for itself. */
export function assignPlots(plots: readonly Plot[], towns: readonly Town[]): Map<Plot, Owner> {
  const within = townsWithin(plots, towns);
  const folded = new Map([...plots, ...towns].map((each) => [each, foldName(each.name)]));
  const loose = (each: Plot | Town) => withoutOaza(folded.get(each)!);
  const namedTowns = towns.filter(loose);
  const owners = new Map<Plot, Owner>();
  const open = new Set(plots);
  const settle = (plot: Plot, town: Town | undefined, by: Owner['by']) => {
    open.delete(plot);
    if (town) owners.set(plot, { town, by });
  };

  const townsByName = group(namedTowns, loose);
  for (const [name, alike] of group(plots, loose)) {
    const candidates = townsByName.get(name);
    if (!candidates) continue;
    for (const plot of alike) {
      // After a merger the census may call both 本町 and 山崎町本町 plain 本町.
      const isOfNamesake =
        alike.length > 1 &&
        within.get(plot)!.some((town) => loose(town).endsWith(name) && loose(town) !== name) &&
        candidates.every((town) => metresApart(plot, town) > LOOSE_KIN_METRES);
      if (isOfNamesake) continue;
      const isSpeltAs = (town: Town, each: Plot) => folded.get(town) === folded.get(each);
      const town =
        candidates.find((each) => each.name === plot.name) ??
        candidates.find((each) => isSpeltAs(each, plot)) ??
        greatest(
          candidates.filter((each) => !alike.some((other) => isSpeltAs(each, other))),
          (each) => -metresApart(plot, each),
        );
      settle(plot, town, 'name');
    }
  }

  const plotsByTown = group(owners.keys(), (plot) => owners.get(plot)!.town);
  const ties = namedTowns.flatMap((town) => {
    const kin = [...open].flatMap((plot) => {
      const related = kinship(folded.get(plot)!, folded.get(town)!);
      return related ? [{ ...related, plot, town, metres: metresApart(plot, town) }] : [];
    });
    return borneOut(kin, plotsByTown.get(town) ?? []);
  });
  for (const [plot, rivals] of group(ties, (tie) => tie.plot)) {
    const held = within.get(plot)!;
    const plausible = rivals.filter(
      (tie) => tie.isClose || held.length === 0 || tie.metres <= LOOSE_KIN_METRES,
    );
    const best = greatest(plausible, strength);
    if (best) settle(plot, best.town, 'kinship');
  }

  for (const plot of open) {
    const held = within.get(plot)!;
    const votes = greatest(group(held, (town) => town).values(), (each) => each.length) ?? [];
    if (votes[0]?.name && votes.length >= held.length * CLEAR_MAJORITY) settle(plot, votes[0], 'points');
  }
  return owners;
}
