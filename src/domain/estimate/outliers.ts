import { median } from 'd3-array';

/** Of the Student's t distribution that a sale's own error is taken to follow. */
const DEGREES_OF_FREEDOM = 4;
/** A normal variable's variance over the median of its square. */
const VARIANCE_PER_MEDIAN_SQUARE = 2.2;
/** Keeps a market of identical prices from making an outlier of every other. */
const LEAST_VARIANCE = 0.01;

/** How much to believe each sale, about 1 unless it is an outlier, from its squared error over its expected one. */
export function credence(squaredErrors: Float64Array): Float64Array {
  const variance = Math.max(LEAST_VARIANCE, median(squaredErrors)! * VARIANCE_PER_MEDIAN_SQUARE);
  return squaredErrors.map((square) => (DEGREES_OF_FREEDOM + 1) / (DEGREES_OF_FREEDOM + square / variance));
}
