import Download from 'lucide-react-native/icons/download';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useMessages } from '@/i18n/language';
import { exportMessages } from '@/i18n/messages/export';
import { Icon } from '@/ui/icon';
import { radius, TOUCH_SIZE, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useCsvExport, type CsvTable } from './use-csv-export';

interface CsvButtonProps<Row> {
  /** Called at the press. */
  tableOf: () => CsvTable<Row>;
  disabled: boolean;
}

/** While it writes, it shows how far it is, and a press cancels. */
export function CsvButton<Row>({ tableOf, disabled }: CsvButtonProps<Row>) {
  const t = useMessages(exportMessages);
  const { percent, start, cancel } = useCsvExport();
  const isIdle = percent === null;
  return (
    <Touchable
      testID="export-csv"
      aria-label={isIdle ? t.export : t.cancel(percent)}
      disabled={disabled && isIdle}
      onPress={() => (isIdle ? start(tableOf()) : cancel())}
      style={styles.button}
    >
      {isIdle ? <Icon glyph={Download} /> : <ProgressRing percent={percent} />}
    </Touchable>
  );
}

const RING = { cx: 14, cy: 14, r: 12, fill: 'none', strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function ProgressRing({ percent }: { percent: number }) {
  const { accent, hairline } = useTheme();
  return (
    <Svg aria-hidden width={28} height={28} style={styles.fromTheTop}>
      <Circle {...RING} stroke={hairline} />
      <Circle {...RING} stroke={accent} strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]} />
      <Rect x={10} y={10} width={8} height={8} rx={1.5} fill={accent} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
});
