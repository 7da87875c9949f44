import { PRICE_CATEGORIES } from '@/domain/mlit-row';
import { PROPERTY_TYPES } from '@/domain/transaction';
import { readTypedNumber, readTypedPrice } from '@/domain/typed-text';
import { FLOOR_PLANS, STRUCTURES, USES, ZONES } from '@/domain/vocabulary';
import { RangeFields, type FormProps } from '@/features/forms/range-fields';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { filterMessages } from '@/i18n/messages/filter';
import { inputErrorMessages } from '@/i18n/messages/input-errors';
import { termMessages } from '@/i18n/messages/terms';
import { RowCard } from '@/ui/card';
import { ChipGroup } from '@/ui/chips';
import { Fold, Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { SwitchRow } from '@/ui/switch-row';
import { TextField } from '@/ui/text-field';
import { BLANK_FILTER_FORM, type FilterForm } from './filter-form';
import { PeriodFields } from './period-fields';

type ListName = 'types' | 'floorPlans' | 'structures' | 'uses' | 'zones';

interface ChipSectionProps<Name extends ListName> extends FormProps<FilterForm> {
  name: Name;
  options: readonly FilterForm[Name][number][];
  labelOf: (option: FilterForm[Name][number]) => string;
}

function ChipSection<Name extends ListName>({
  name,
  options,
  labelOf,
  form,
  onChange,
}: ChipSectionProps<Name>) {
  const title = useMessages(filterMessages)[name];
  return (
    <Section title={title}>
      <ChipGroup
        label={title}
        options={options}
        labelOf={labelOf}
        selected={form[name]}
        onChange={(chosen) => onChange({ [name]: chosen })}
      />
    </Section>
  );
}

/** Typed in m², and said back in tsubo. */
function AreaFields(props: FormProps<FilterForm> & { name: 'floorArea' | 'landArea' }) {
  const [t, format] = [useMessages(filterMessages), useFormat()];
  const inTsubo = (text: string) => (text.trim() ? format.area(readTypedNumber(text), 'tsubo') : undefined);
  return <RangeFields {...props} title={t[props.name]} unit={format.unit.sqm} hintOf={inTsubo} />;
}

/** What a home buyer asks first. */
export function MainFilterFields(props: FormProps<FilterForm>) {
  const [t, terms, format] = [useMessages(filterMessages), useMessages(termMessages), useFormat()];
  const priceHint = (text: string) => (text.trim() ? format.yen(readTypedPrice(text)) : undefined);
  return (
    <>
      <ChipSection {...props} name="types" options={PROPERTY_TYPES} labelOf={(type) => terms.type[type]} />
      <RangeFields {...props} name="price" title={t.price} unit={t.priceUnit} hintOf={priceHint} />
      <PeriodFields {...props} />
      <ChipSection {...props} name="floorPlans" options={FLOOR_PLANS} labelOf={terms.floorPlan} />
      <AreaFields {...props} name="floorArea" />
      <RangeFields {...props} name="age" title={t.age} unit={t.ageUnit} inputMode="numeric" />
    </>
  );
}

// prettier-ignore
const FOLDED = ['landAreaMin', 'landAreaMax', 'structures', 'uses', 'roadWidthMin', 'marketOnly', 'zones', 'category'] as const;

export function MoreFilterFields(props: FormProps<FilterForm>) {
  const { form, errors, onChange } = props;
  const [t, terms] = [useMessages(filterMessages), useMessages(termMessages)];
  const [common, errorText] = [useMessages(commonMessages), useMessages(inputErrorMessages)];
  return (
    <Fold
      label={common.more}
      hasContent={FOLDED.some((name) => String(form[name]) !== String(BLANK_FILTER_FORM[name]))}
    >
      <AreaFields {...props} name="landArea" />
      <ChipSection
        {...props}
        name="structures"
        options={STRUCTURES}
        labelOf={(key) => terms.structure[key]}
      />
      <ChipSection {...props} name="uses" options={USES} labelOf={(key) => terms.use[key]} />
      <Section title={t.road}>
        <TextField
          testID="roadWidthMin"
          label={t.roadWidthMin}
          unit="m"
          inputMode="decimal"
          value={form.roadWidthMin}
          onSubmitEditing={props.onSubmit}
          onChangeText={(roadWidthMin) => onChange({ roadWidthMin })}
          error={errors.roadWidthMin && errorText[errors.roadWidthMin]}
        />
      </Section>
      <RowCard>
        <SwitchRow
          label={t.marketOnly}
          value={form.marketOnly}
          onChange={(marketOnly) => onChange({ marketOnly })}
        />
      </RowCard>
      <ChipSection {...props} name="zones" options={ZONES} labelOf={(key) => terms.zone[key]} />
      <Section title={t.category} help={t.categoryHelp}>
        <Segmented
          label={t.category}
          options={PRICE_CATEGORIES}
          labelOf={(key) => terms.category[key]}
          value={form.category}
          onChange={(category) => onChange({ category })}
        />
      </Section>
    </Fold>
  );
}
