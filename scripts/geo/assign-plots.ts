import { greatest, group, least } from 'd3-array';
import { foldName, looseName } from '@/geography/district-name';
import { BESIDE_METRES, findKin } from './find-kin';
import { metresApart, townsWithin, type Plot } from './plots';
import type { Town } from './towns';

/** The share of a plot's points that make it a town's with no help from its name. */
const CLEAR_MAJORITY = 2 / 3;

export interface Owner {
  town: Town;
  by: 'name' | 'kinship' | 'points';
}

/** For each plot that bears a town's name, that town; none for a 芝 beside a 大字芝 that has its own plots. */
function findNamesakes(plots: readonly Plot[], towns: readonly Town[], within: ReadonlyMap<Plot, Town[]>) {
  const found = new Map<Plot, Town | undefined>();
  const townsByName = group(towns, ({ name }) => looseName(name));
  const isSpeltAs = (town: Town, plot: Plot) => foldName(town.name) === foldName(plot.name);
  for (const [name, alike] of group(plots, (plot) => looseName(plot.name))) {
    const candidates = name ? townsByName.get(name) : undefined;
    if (!candidates) continue;
    for (const plot of alike) {
      // After a merger the census may call both 本町 and 山崎町本町 plain 本町.
      const isAnothers =
        alike.length > 1 &&
        within.get(plot)!.some((town) => !candidates.includes(town) && looseName(town.name).endsWith(name)) &&
        candidates.every((town) => metresApart(plot, town) > BESIDE_METRES);
      if (isAnothers) continue;
      const town =
        candidates.find((each) => each.name === plot.name) ??
        candidates.find((each) => isSpeltAs(each, plot)) ??
        least(
          candidates.filter((each) => !alike.some((other) => isSpeltAs(each, other))),
          (each) => metresApart(plot, each),
        );
      found.set(plot, town);
    }
  }
  return found;
}

function clearMajority(votes: readonly Town[]): Town | undefined {
  const most = greatest(group(votes, (town) => town).values(), (each) => each.length) ?? [];
  return most.length >= votes.length * CLEAR_MAJORITY ? most[0] : undefined;
}

/** Decides which town each of a municipality's plots is in. One that is left out stands for itself. */
export function assignPlots(plots: readonly Plot[], towns: readonly Town[]): Map<Plot, Owner> {
  const within = townsWithin(plots, towns);
  const owners = new Map<Plot, Owner>();
  const open = new Set(plots);
  const plotsByTown = () => group(owners.keys(), (plot) => owners.get(plot)!.town);
  function settle(by: Owner['by'], decisions: Iterable<[Plot, Town | undefined]>) {
    for (const [plot, town] of decisions) {
      open.delete(plot);
      if (town?.name) owners.set(plot, { town, by });
    }
  }

  settle('name', findNamesakes(plots, towns, within));
  settle('kinship', findKin({ plots: [...open], towns, ownPlots: plotsByTown(), within }));
  // Where a town has ground by name, a point of it that lies elsewhere is more likely misplaced.
  const grounded = plotsByTown();
  settle(
    'points',
    Array.from(open, (plot) => {
      const town = clearMajority(within.get(plot)!);
      return [plot, town && !grounded.has(town) ? town : undefined];
    }),
  );
  return owners;
}
