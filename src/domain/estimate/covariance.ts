import { countOf, type Homes } from './homes';
import { readAll, type Market } from './market';
import { kmFrom, unlikeness, type Home } from './unlikeness';

/** Gives the covariance of one home's error under the formula with that of each of the first `count` others. */
export type Covariances = (home: Home, count?: number) => Float64Array;

export function covariancesWith({ layers }: Market, others: Homes): Covariances {
  const sizesByLayer = layers.map(({ size }) => readAll(others, size));
  const districts = others.district;
  return (home, count = countOf(others)) => {
    const km = kmFrom(home, others, count);
    const district = home.homes.district[home.at];
    const sums = new Float64Array(count);
    layers.forEach((layer, index) => {
      const { reachKm } = layer;
      const size = layer.size(home.homes, home.at);
      const sizes = sizesByLayer[index]!;
      const unlike = unlikeness(home, others, layer, count);
      for (let at = 0; at < count; at++) {
        const far = districts[at] === district ? 0 : reachKm > 0 ? km[at]! / reachKm : Infinity;
        if (far < Infinity) sums[at]! += size * sizes[at]! * Math.exp(-far - unlike[at]!);
      }
    });
    return sums;
  };
}

/** The variance of the part of a home's error that others can share. */
export const sharedVariance = ({ layers }: Market, homes: Homes, at: number): number =>
  layers.reduce((sum, { size }) => sum + size(homes, at) ** 2, 0);
