import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { resultMessages } from '@/i18n/messages/results';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useLinkProblems } from './use-link';

export function LinkNotice({ floating }: { floating?: boolean }) {
  const { ignored, setIgnored } = useLinkProblems((state) => state);
  const [t, common, format] = [useMessages(resultMessages), useMessages(commonMessages), useFormat()];
  if (ignored.length === 0) return null;
  return (
    <Notice tone="caution" floating={floating} title={t.brokenLink} detail={t.leftOut(format.list(ignored))}>
      <Button kind="plain" label={common.dismiss} onPress={() => setIgnored([])} />
    </Notice>
  );
}
