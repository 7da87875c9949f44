import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { radius, themedStyles } from './theme';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const common = useMessages(commonMessages);
  return (
    <Row role="group" aria-label={label} gap={0} style={useStyles().track}>
      <IconButton
        icon={Minus}
        label={common.decrease(label)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={common.increase(label)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { borderRadius: radius.field, backgroundColor: theme.field },
}));
