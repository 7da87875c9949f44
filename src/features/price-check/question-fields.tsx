import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { QUESTION_FIELDS } from '@/domain/price-question';
import { PROPERTY_TYPES } from '@/domain/transaction';
import { usePlaceName } from '@/features/detail/use-place-name';
import type { Municipality } from '@/geography/types';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { questionMessages } from '@/i18n/messages/price-check';
import { RowCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/list-row';
import { Fold } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { ChoiceField, CHOICES, type ChoiceName } from './choice-field';
import { NumberField, type NumberName } from './number-field';
import type { CheckFormState } from './use-check-form';

interface QuestionFieldsProps {
  check: CheckFormState;
  municipality: Municipality | null | undefined;
  onChangePlace: () => void;
}

export function QuestionFields(props: QuestionFieldsProps) {
  const [t, common] = [useMessages(questionMessages), useMessages(commonMessages)];
  const { check } = props;
  const { required, optional } = QUESTION_FIELDS[check.draft.type];
  const choices = (Object.keys(CHOICES) as ChoiceName[]).filter((name) => optional.includes(name));
  const inPairs = (names: readonly NumberName[]) => (
    <Row wrap align="flex-start" gap={12}>
      {names.map((name) => (
        <View key={name} style={styles.half}>
          <NumberField name={name} check={check} />
        </View>
      ))}
    </Row>
  );

  return (
    <Column gap={12}>
      <PlaceButton {...props} />
      <Segmented
        label={t.fields.type}
        options={PROPERTY_TYPES}
        labelOf={(type) => t.types[type]}
        value={check.draft.type}
        onChange={(type) => check.onChange({ type })}
      />
      {required.length > 0 && inPairs([...required, 'askingPriceYen'])}
      {optional.length > 0 && (
        <Fold
          label={t.more(common.more, optional.filter((name) => check.form[name] !== '').length)}
          hasContent={optional.some((name) => check.errors[name])}
        >
          {inPairs(optional.filter((name) => !(name in CHOICES)) as NumberName[])}
          {choices.map((name) => (
            <ChoiceField key={name} name={name} check={check} />
          ))}
        </Fold>
      )}
    </Column>
  );
}

function PlaceButton({ check: { draft }, municipality, onChangePlace }: QuestionFieldsProps) {
  const t = useMessages(questionMessages);
  const place = usePlaceName({ ...draft, municipality: municipality?.name ?? '' });
  return (
    <RowCard>
      <Touchable testID="check-place" onPress={onChangePlace} style={rowStyles.row}>
        <Icon glyph={MapPin} tone="secondary" />
        <Column fill>
          <Text variant="heading">{place.district}</Text>
          <Text variant="detail" tone="secondary">
            {place.municipality || '\u00a0'}
          </Text>
        </Column>
        <Text variant="label" tone="accent">
          {t.change}
        </Text>
      </Touchable>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
});
