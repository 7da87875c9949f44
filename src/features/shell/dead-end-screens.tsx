import type { ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { returnToMap } from './navigation';
import { Screen } from './screen';

export function NotFoundScreen() {
  const common = useMessages(commonMessages);
  return (
    <Screen title={common.appName}>
      <EmptyState icon={Compass} title={common.notFound}>
        <Button label={common.toMap} onPress={returnToMap} />
      </EmptyState>
    </Screen>
  );
}

/** Stands in for one screen. The others, and the way to them, are unharmed. */
export function CrashedScreen(props: ErrorBoundaryProps) {
  return (
    <ErrorScreen {...props}>
      <Button label={useMessages(commonMessages).toMap} onPress={returnToMap} />
    </ErrorScreen>
  );
}

export function ErrorScreen({ retry, children }: PropsWithChildren<ErrorBoundaryProps>) {
  const common = useMessages(commonMessages);
  return (
    <Column fill style={{ justifyContent: 'center', backgroundColor: useTheme().sheet }}>
      <EmptyState icon={TriangleAlert} title={common.crashed} help={common.crashedHelp}>
        <Button kind="primary" label={common.retry} onPress={retry} />
        {children}
      </EmptyState>
    </Column>
  );
}
