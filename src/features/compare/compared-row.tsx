import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { areaHref } from '@/features/area/area-href';
import type { Area, AreaAddress } from '@/features/area/use-area';
import { SeriesSwatch } from '@/features/charts/chart-key';
import type { Municipality } from '@/geography/types';
import { useLanguage, useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { compareMessages } from '@/i18n/messages/compare';
import { placeName } from '@/i18n/place-name';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface ComparedRowProps {
  address: AreaAddress;
  municipality: Municipality | null | undefined;
  area: Area | undefined;
  /** The position of its line in the chart; -1 while it has none. */
  series: number;
  onRemove: () => void;
}

export function ComparedRow({
  address: { code, name },
  municipality,
  area,
  series,
  onRemove,
}: ComparedRowProps) {
  const [t, { unknownMunicipality }] = [useMessages(compareMessages), useMessages(areaMessages)];
  const language = useLanguage();
  const wider = municipality ? placeName(municipality, language) : code;
  const title = name === undefined ? wider : placeName(area?.district ?? { name, romaji: null }, language);
  const subtitle = municipality === null ? unknownMunicipality : name === undefined ? '' : wider;
  return (
    <Row gap={0} testID="compared-district">
      <Touchable
        onPress={() => router.push(areaHref(code, name))}
        style={[rowStyles.row, layout.fill, styles.link]}
      >
        {series >= 0 && <SeriesSwatch index={series} />}
        <Row fill wrap gap={0} align="baseline" style={{ columnGap: 8 }}>
          <Text variant="label" style={layout.shrink}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary" style={layout.shrink}>
            {subtitle}
          </Text>
        </Row>
      </Touchable>
      <IconButton icon={X} tone="secondary" label={t.remove(title)} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({ link: { paddingRight: 0, paddingVertical: 4 } });
