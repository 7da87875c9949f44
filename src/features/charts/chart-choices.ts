import { createContext, use } from 'react';
import { object, type InferType } from 'yup';
import { PROPERTY_TYPES } from '@/domain/transaction';
import { choiceField } from '@/features/forms/form-rules';

/** What a person can choose about a screen's charts. The screen keeps them in its address. */
export const CHART_CHOICES = object({
  chartType: choiceField(['commonest', ...PROPERTY_TYPES, 'other']).default('commonest'),
  interval: choiceField(['auto', 'year', 'quarter']).default('auto'),
});

type ChartChoices = InferType<typeof CHART_CHOICES>;

export const ChartChoicesContext = createContext<
  [ChartChoices, (change: Partial<ChartChoices>) => void] | null
>(null);

export const useChartChoices = () => use(ChartChoicesContext)!;
