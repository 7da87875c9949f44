import type { Origin } from '@/domain/mlit-row';
import { GEOGRAPHY_CREDITS, MLIT_CREDIT, TILE_CREDIT } from '@/i18n/credits';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

function SmallPrint({ lines, testID }: { lines: readonly string[]; testID?: string }) {
  return (
    <Column gap={6} testID={testID}>
      {lines.map((line) => (
        <Text key={line} selectable variant="caption" tone="secondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}

/** Invented rows are never credited to MLIT. */
export function SourceCredit({ origin }: { origin: Origin | undefined }) {
  const t = useMessages(settingsMessages);
  const lines =
    origin === 'sample' ? [t.sampleCredit] : [t.processed, MLIT_CREDIT.source, MLIT_CREDIT.disclaimer];
  return <SmallPrint lines={lines} testID="source-credit" />;
}

export function MapCredits({ origin }: { origin: Origin | undefined }) {
  const tiles = [`${TILE_CREDIT.name}（${TILE_CREDIT.url}）`, TILE_CREDIT.shoreline];
  return <SmallPrint lines={origin === 'sample' ? tiles : [...GEOGRAPHY_CREDITS, ...tiles]} />;
}
