import type { ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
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

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const common = useMessages(commonMessages);
  return (
    <Column fill style={{ justifyContent: 'center', backgroundColor: useTheme().sheet }}>
      <EmptyState icon={TriangleAlert} title={common.crashed} help={common.crashedHelp}>
        <Button kind="primary" label={common.retry} onPress={retry} />
      </EmptyState>
    </Column>
  );
}
