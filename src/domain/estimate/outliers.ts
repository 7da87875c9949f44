import { medianOf } from './columns';

/** Of the Student's t distribution that a sale's own error is taken to follow. */
const DEGREES_OF_FREEDOM = 4;
/** What the records leave out (a lease, a tenant, a hurried seller) mostly lowers a price, so low ones are doubted more. */
const DOUBT_OF_LOW_PRICES = 2.5;
/** A normal variable's variance over the median of its square. */
const VARIANCE_PER_MEDIAN_SQUARE = 2.2;
/** Keeps a run of identical prices from making an outlier of every other. */
const LEAST_SCALE = 0.01;

/** How much to believe each sale, given its error and the variance expected of that: about 1, or less for an outlier. */
export function credence(errors: Float64Array, variances: Float64Array): Float64Array {
  const squares = errors.map(
    (error, at) => ((error < 0 ? DOUBT_OF_LOW_PRICES : 1) * error * error) / variances[at]!,
  );
  const scale = Math.max(LEAST_SCALE, medianOf(squares) * VARIANCE_PER_MEDIAN_SQUARE);
  return squares.map((square) => (DEGREES_OF_FREEDOM + 1) / (DEGREES_OF_FREEDOM + square / scale));
}
