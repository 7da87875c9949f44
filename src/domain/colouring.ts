import type { Metric, Statistic } from './statistics';

export const RAMPS = ['ember', 'ocean', 'forest', 'plum', 'viridis', 'cividis'] as const;
export type Ramp = (typeof RAMPS)[number];

export const SCALE_TYPES = ['linear', 'quantile'] as const;
export type ScaleType = (typeof SCALE_TYPES)[number];

export const COLOURING_MODES = ['level', 'change'] as const;

export const MIN_CLASSES = 3;
export const MAX_CLASSES = 9;

/** How districts are shaded. */
export interface Colouring {
  /** `change` shades by like-for-like change across the period, on a diverging ramp. */
  mode: (typeof COLOURING_MODES)[number];
  metric: Metric;
  statistic: Statistic;
  classes: number;
  ramp: Ramp;
  scaleType: ScaleType;
  /** In yen, of the metric. */
  manualMin: number | null;
  manualMax: number | null;
}

export const BUILT_IN_COLOURING: Colouring = {
  mode: 'level',
  metric: 'pricePerSqmYen',
  statistic: 'avg',
  classes: 5,
  ramp: 'ember',
  scaleType: 'linear',
  manualMin: null,
  manualMax: null,
};
