import type { RowScope } from '@/domain/mlit-row';

export const scopeKey = ({ origin, category, municipalityCode }: RowScope): string =>
  `${origin}/${category}/${municipalityCode}`;
