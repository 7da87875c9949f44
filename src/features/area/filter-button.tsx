import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { conditionCount } from '@/domain/filter';
import { useFilter } from '@/features/filter/use-filter-store';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';

export function FilterButton({ compact }: { compact?: boolean }) {
  const conditions = conditionCount(useFilter());
  const props = {
    icon: SlidersHorizontal,
    label: useMessages(mapMessages).filter(conditions),
    onPress: () => router.push('/filter'),
  };
  return compact ? (
    <IconButton {...props} badge={conditions} />
  ) : (
    <Button {...props} kind={conditions > 0 ? 'tinted' : 'quiet'} />
  );
}
