import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { radius, themedStyles, TOUCH_SIZE } from './theme';

export interface NoticeProps {
  title: string;
  detail?: string;
  tone?: 'text' | 'caution' | 'danger';
  /** Over the map. */
  floating?: boolean;
  /** Buttons. */
  children?: ReactNode;
  testID?: string;
}

/** A banner: what happened, and what can be done about it. */
export function Notice({ title, detail, tone = 'text', floating, children, testID }: NoticeProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.notice, styles[tone], floating && styles.floating]}>
      <View role="alert" aria-live="polite" style={styles.words}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" tone={tone === 'text' ? 'secondary' : tone}>
            {detail}
          </Text>
        )}
      </View>
      {children && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radius.card,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: 4 },
  actions: { maxWidth: '100%' },
  text: { backgroundColor: theme.card },
  caution: { backgroundColor: theme.cautionTint },
  danger: { backgroundColor: theme.dangerTint },
  floating: { boxShadow: theme.shadow },
}));
