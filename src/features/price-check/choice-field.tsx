import { LAND_SHAPES, ROAD_KINDS } from '@/domain/price-question';
import { FLOOR_PLANS, STRUCTURES, ZONES } from '@/domain/vocabulary';
import { useMessages } from '@/i18n/language';
import { questionMessages } from '@/i18n/messages/price-check';
import { termMessages } from '@/i18n/messages/terms';
import { Chip } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import type { CheckFormState } from './use-check-form';

export const CHOICES = {
  structure: STRUCTURES,
  renovated: ['true', 'false'],
  floorPlan: FLOOR_PLANS,
  roadKind: ROAD_KINDS,
  landShape: LAND_SHAPES,
  zone: ZONES,
};
export type ChoiceName = keyof typeof CHOICES;

export function ChoiceField({
  name,
  check: { form, onChange },
}: {
  name: ChoiceName;
  check: CheckFormState;
}) {
  const [t, terms] = [useMessages(questionMessages), useMessages(termMessages)];
  const floorPlan = Object.fromEntries(FLOOR_PLANS.map((plan) => [plan, terms.floorPlan(plan)]));
  const labels: Record<string, string> = { ...t, ...terms, floorPlan }[name];
  return (
    <Section title={t.fields[name]}>
      <Row role="radiogroup" aria-label={t.fields[name]} wrap gap={0} style={{ columnGap: 6 }}>
        {['', ...CHOICES[name]].map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labels[option] ?? t.unknown}
            selected={form[name] === option}
            onPress={() => onChange({ [name]: option })}
          />
        ))}
      </Row>
    </Section>
  );
}
