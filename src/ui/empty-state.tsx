import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { Icon, type Glyph } from './icon';
import { Column, layout } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  help?: string;
  /** The way on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, help, children }: EmptyStateProps) {
  return (
    <Column gap={10} align="center" style={styles.block}>
      <Icon glyph={icon} tone="secondary" size={32} />
      <Text variant="heading" style={layout.centredText}>
        {title}
      </Text>
      {!!help && (
        <Text variant="detail" tone="secondary" style={layout.centredText}>
          {help}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function Loading() {
  const { loading } = useMessages(commonMessages);
  return (
    <ActivityIndicator aria-label={loading} size="large" color={useTheme().accent} style={styles.block} />
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: 36, paddingHorizontal: 16 } });
