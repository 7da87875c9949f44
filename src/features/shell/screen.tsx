import { useFocusEffect, useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Origin } from '@/domain/mlit-row';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { IconButton } from '@/ui/icon-button';
import { Column, layout, Row } from '@/ui/layout';
import { SECTION_GAP } from '@/ui/section';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, themedStyles } from '@/ui/theme';
import { ClearArea } from './clear-area';
import { goBack, returnToMap } from './navigation';
import { SampleBadge } from './sample-badge';
import { useFocusOnArrival } from './use-focus-on-arrival';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons, beside Close. */
  actions?: ReactNode;
  /** Stays in view beneath the content. */
  footer?: ReactNode;
  /** Of what is shown, where that may not be the proxy's. */
  origin?: Origin;
  /** A `Page`, or a list with `pageProps`. */
  children: ReactNode;
}

/** Whether a screen other than the map lies beneath this one. */
function useIsOverAnother(): boolean {
  const navigation = useNavigation();
  const [depth, setDepth] = useState(0);
  useFocusEffect(useCallback(() => setDepth(navigation.getState()?.index ?? 0), [navigation]));
  return depth > 1;
}

/** The frame of every screen but the map. */
export function Screen({ title, subtitle, actions, footer, origin, children }: ScreenProps) {
  const common = useMessages(commonMessages);
  const styles = useStyles();
  const isOverAnother = useIsOverAnother();
  return (
    <ClearArea>
      <Row gap={0} style={[styles.header, isOverAnother && styles.headerWithBack]}>
        {isOverAnother && (
          <IconButton icon={ChevronLeft} label={common.back} onPress={goBack} testID="back" />
        )}
        <View ref={useFocusOnArrival()} tabIndex={-1} style={[layout.fill, styles.titles]}>
          <Text role="heading" aria-level={1} variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Row wrap gap={0} style={{ columnGap: 8 }}>
            {!!subtitle && (
              <Text variant="detail" tone="secondary" numberOfLines={2} style={layout.shrink}>
                {subtitle}
              </Text>
            )}
            <SampleBadge origin={origin} />
          </Row>
        </View>
        {actions}
        <IconButton icon={X} label={common.close} tone="secondary" onPress={returnToMap} testID="close" />
      </Row>
      <Column fill>{children}</Column>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ClearArea>
  );
}

/** For the scroll view or list that fills a screen. */
export const pageProps = {
  testID: 'page',
  contentContainerStyle: { padding: PAGE_MARGIN, paddingTop: 4, paddingBottom: 32 },
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
  automaticallyAdjustKeyboardInsets: true,
  // Without it, a sheet on Android takes every drag for itself.
  nestedScrollEnabled: true,
} as const;

export function Page({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...pageProps}>
      <Column gap={SECTION_GAP}>{children}</Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { paddingLeft: PAGE_MARGIN, paddingRight: 6, paddingTop: 14, paddingBottom: 10 },
  headerWithBack: { paddingLeft: 2 },
  titles: { outlineWidth: 0, outlineStyle: 'solid' },
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.hairline,
  },
}));
