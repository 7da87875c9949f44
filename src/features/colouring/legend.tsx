import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FILL_OPACITY } from '@/features/map/map-canvas-props';
import { useFormat } from '@/i18n/format';
import { Column, layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles, typeScale } from '@/ui/theme';
import type { Shading } from './use-shading';

/** About as many characters of labels as fit side by side on a narrow phone. */
const CHARACTERS_ACROSS = 38;
const LABEL_WIDTH = 84;

interface LegendProps {
  shading: Pick<Shading, 'title' | 'colours' | 'labels' | 'note'>;
  action?: ReactNode;
}

export function Legend({ shading: { title, colours, labels, note }, action }: LegendProps) {
  const styles = useStyles();
  const format = useFormat();
  const ticks =
    colours.length === 1
      ? [{ label: format.range(labels[0]!, labels[1]!), at: 0.5 }]
      : labels.map((label, index) => ({ label, at: index / colours.length }));
  const isStaggered = Math.max(0, ...labels.map(({ length }) => length)) * labels.length > CHARACTERS_ACROSS;

  const tickRow = (row: typeof ticks) => (
    <View aria-hidden style={styles.ticks}>
      {row.map(({ label, at }) => (
        <Text
          key={at}
          variant="tick"
          allowFontScaling={false}
          style={[styles.tick, { left: `${at * 100}%` }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );

  return (
    <Column gap={4} testID="legend">
      <Row>
        <Text variant="caption" style={layout.fill}>
          {title}
        </Text>
        {action}
      </Row>
      <Column gap={2} style={styles.scale}>
        {isStaggered && tickRow(ticks.filter((_, index) => index % 2 === 1))}
        <View style={styles.bar}>
          {colours.map((colour, index) => (
            <View
              key={index}
              testID="legend-class"
              accessible
              role="img"
              aria-label={format.range(labels[index] ?? title, labels[index + 1] ?? title)}
              style={[styles.swatch, { backgroundColor: colour }]}
            />
          ))}
        </View>
        {ticks.length > 0 && tickRow(ticks.filter((_, index) => !isStaggered || index % 2 === 0))}
      </Column>
      {!!note && (
        <Text testID="legend-note" variant="caption" tone="secondary">
          {note}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  // Leaves room for the outer half of each end's label.
  scale: { marginHorizontal: 18, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    gap: 1,
    height: 10,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: theme.mapLand,
  },
  swatch: { flex: 1, opacity: FILL_OPACITY },
  ticks: { height: typeScale.tick.lineHeight },
  tick: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
}));
