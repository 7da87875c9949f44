import { View } from 'react-native';
import type { Origin } from '@/domain/mlit-row';
import { useMeta } from '@/features/app-state/use-meta';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';

/** Marks invented data. `origin` defaults to the proxy's. */
export function SampleBadge({ origin }: { origin?: Origin }) {
  const { sampleBadge } = useMessages(commonMessages);
  const { meta } = useMeta();
  const styles = useStyles();
  if ((origin ?? meta?.origin) !== 'sample') return null;
  return (
    <View style={styles.badge}>
      <Text variant="tick" tone="caution">
        {sampleBadge}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: theme.cautionTint,
  },
}));
