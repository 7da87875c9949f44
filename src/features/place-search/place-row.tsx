import Building from 'lucide-react-native/icons/building-2';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Train from 'lucide-react-native/icons/train-front';
import { View } from 'react-native';
import type { Place } from '@/geography/places/place';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { placeSearchMessages } from '@/i18n/messages/place-search';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { rowStyles } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { keepInSight } from './keep-in-sight';

const ICONS = { prefecture: MapIcon, municipality: Building, station: Train, town: MapPin };

interface PlaceRowProps {
  place: Place;
  /** Whether the arrow keys have chosen it. */
  isActive: boolean;
  onPress: () => void;
}

export function PlaceRow({ place, isActive, onPress }: PlaceRowProps) {
  const [t, format, styles] = [useMessages(placeSearchMessages), useFormat(), useStyles()];
  const around = [
    { name: place.municipality ?? place.name, romaji: place.municipalityRomaji },
    { name: place.prefecture, romaji: place.prefectureRomaji },
  ].filter(({ name }) => name !== place.name);
  return (
    <View ref={isActive ? keepInSight : undefined}>
      <Touchable
        testID="place"
        onPress={onPress}
        style={[rowStyles.row, styles.row, isActive && styles.active]}
      >
        <Icon glyph={ICONS[place.kind]} tone={isActive ? 'accent' : 'secondary'} />
        <Column fill>
          <Text variant="heading">{format.place(place)}</Text>
          <Text variant="detail" tone="secondary">
            {[t.kinds[place.kind], t.address(around)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { gap: 12, borderRadius: radius.card },
  active: { backgroundColor: theme.accentTint },
}));
