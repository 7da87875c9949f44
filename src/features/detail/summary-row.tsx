import { foldWidth } from '@/domain/read-field';
import { useMessages } from '@/i18n/language';
import { detailMessages } from '@/i18n/messages/detail';
import { Column, layout, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

type Part = 'price' | 'aside' | 'landArea' | 'floorArea' | 'floorPlan' | 'buildingYear' | 'period';

interface SummaryRowProps {
  text: Record<Part, string | null>;
  kind: string;
  place?: string;
  onPress: () => void;
  testID: string;
}

const line = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** A property in three lines: its price, its size and age, and what and where it is. */
export function SummaryRow({ text, kind, place, onPress, testID }: SummaryRowProps) {
  const t = useMessages(detailMessages);
  const { landArea, floorArea, floorPlan, buildingYear } = text;
  const size = landArea && floorArea ? t.bothAreas(landArea, floorArea) : (landArea ?? floorArea);
  const facts = line(size, floorPlan && foldWidth(floorPlan), buildingYear && t.built(buildingYear));
  return (
    <Touchable testID={testID} onPress={onPress} style={rowStyles.row}>
      <Column fill gap={1}>
        <Row wrap gap={0} style={spread}>
          <Text variant="heading">{text.price}</Text>
          <Text variant="detail">{text.aside}</Text>
        </Row>
        {!!facts && <Text variant="detail">{facts}</Text>}
        <Row>
          <Text variant="caption" tone="secondary" style={layout.fill}>
            {line(kind, place)}
          </Text>
          <Text variant="caption" tone="secondary">
            {text.period}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const spread = { justifyContent: 'space-between', columnGap: 8 } as const;
