import { countOf, type Homes } from './homes';
import type { Market } from './markets';
import { kmFrom, unlikeness, type Home } from './unlikeness';

/** Homes on one site share much of their error however they differ. */
const UNLIKENESS_ON_SITE = 0.35;

/** How much of its error under the formula `home` shares with each of the first `count` others. */
export function covariances(
  market: Market,
  home: Home,
  others: Homes,
  count = countOf(others),
): Float64Array {
  const { reachKm, place, alike, site } = market.shared;
  const unlikeHome = unlikeness(home, others, market.unlikeHome, count);
  const unlikeSite = unlikeness(home, others, market.unlikeSite, count);
  const [district, districts] = [home.homes.district[home.at], others.district];
  return kmFrom(home, others, count).map((km, at) => {
    const nearby = Math.exp(-km / reachKm) * (place * place + alike * alike * Math.exp(-unlikeHome[at]!));
    if (districts[at] !== district) return nearby;
    return nearby + site * site * Math.exp(-unlikeSite[at]! - UNLIKENESS_ON_SITE * unlikeHome[at]!);
  });
}
