import Palette from 'lucide-react-native/icons/palette';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { conditionCount } from '@/domain/filter';
import { PROPERTY_TYPES } from '@/domain/transaction';
import { useFilterStore } from '@/features/filter/use-filter-store';
import { openFromMap } from '@/features/shell/navigation';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { termMessages } from '@/i18n/messages/terms';
import { ChipGroup } from '@/ui/chips';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, themedStyles, TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export const TopControls = memo(function TopControls() {
  const [t, terms] = [useMessages(mapMessages), useMessages(termMessages)];
  const styles = useStyles();
  const { filter, changeFilter } = useFilterStore((state) => state);
  const conditions = conditionCount(filter);
  return (
    <>
      <Row style={[styles.bar, layout.passThrough]}>
        <IconButton
          kind="floating"
          icon={SlidersHorizontal}
          label={t.filter(conditions)}
          badge={conditions}
          onPress={() => openFromMap('/filter')}
          testID="open-filter"
        />
        <Touchable
          style={styles.placeSearch}
          onPress={() => openFromMap('/search')}
          testID="open-place-search"
        >
          <Icon glyph={Search} tone="secondary" size={18} />
          <Text tone="secondary" numberOfLines={1} style={layout.fill}>
            {t.findPlace}
          </Text>
        </Touchable>
        <IconButton
          kind="floating"
          icon={Palette}
          label={t.colouring}
          onPress={() => openFromMap('/colouring')}
          testID="open-colouring"
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chips}
        contentContainerStyle={styles.chipRow}
      >
        <ChipGroup
          floating
          label={t.types}
          options={PROPERTY_TYPES}
          labelOf={(type) => terms.typeShort[type]}
          selected={filter.types}
          onChange={(types) => changeFilter({ types })}
        />
      </ScrollView>
    </>
  );
});

const useStyles = themedStyles((theme) => ({
  bar: { justifyContent: 'space-between', paddingHorizontal: 12, paddingTop: 12 },
  placeSearch: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: 456,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
  chips: { flexGrow: 0, flexShrink: 0, alignSelf: 'center', maxWidth: '100%' },
  // The padding beneath keeps the scroll view from cutting off the chips' shadows.
  chipRow: { paddingHorizontal: 12, paddingTop: 2, paddingBottom: 8 },
}));
