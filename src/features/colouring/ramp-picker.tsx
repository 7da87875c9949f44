import { View } from 'react-native';
import { RAMPS, type Ramp } from '@/domain/colouring';
import { rampColours } from '@/domain/ramps';
import { useMessages } from '@/i18n/language';
import { colouringMessages } from '@/i18n/messages/colouring';
import { layout, Row } from '@/ui/layout';
import { radius, themedStyles, TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export function RampPicker({ value, onChange }: { value: Ramp; onChange: (ramp: Ramp) => void }) {
  const t = useMessages(colouringMessages);
  const styles = useStyles();
  return (
    <Row wrap gap={4} role="radiogroup" aria-label={t.ramp}>
      {RAMPS.map((ramp) => (
        <Touchable
          key={ramp}
          role="radio"
          aria-label={t.ramps[ramp]}
          aria-checked={ramp === value}
          onPress={() => onChange(ramp)}
          style={[styles.option, ramp === value && styles.selected]}
        >
          <View style={styles.swatches}>
            {rampColours(ramp, 5).map((colour) => (
              <View key={colour} style={[layout.fill, { backgroundColor: colour }]} />
            ))}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    height: TOUCH_SIZE,
    padding: 3,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: theme.accent },
  swatches: { flex: 1, flexDirection: 'row', borderRadius: radius.card - 5, overflow: 'hidden' },
}));
