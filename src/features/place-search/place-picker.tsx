import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, useState } from 'react';
import { MAX_QUERY_LENGTH, QueryTooLongError, type Place, type PlaceQuery } from '@/geography/places/place';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { placeSearchMessages } from '@/i18n/messages/place-search';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { PlaceRow } from './place-row';
import { useSuggestions } from './use-suggestions';

interface PlacePickerProps extends PlaceQuery {
  onPick: (place: Place) => void;
}

const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
/** `active` is the row that the arrow keys have reached. Enter may come before the suggestions do. */
const UNTOUCHED = { text: '', active: -1, enterCount: 0 };

/** A field and its suggestions, for a `Page`. Enter takes the first, or the one that the arrow keys chose. */
export function PlacePicker({ onPick, ...query }: PlacePickerProps) {
  const [t, common] = [useMessages(placeSearchMessages), useMessages(commonMessages)];
  const [{ text, active, enterCount }, setInput] = useState(UNTOUCHED);
  const { data, error, refetch } = useSuggestions(text.trim(), query);
  const places = data?.places ?? [];

  const isCurrent = data?.text === text.trim();
  const pickActive = useEffectEvent(() => {
    const place = places[Math.max(active, 0)];
    if (place) onPick(place);
  });
  useEffect(() => {
    if (enterCount > 0 && isCurrent) pickActive();
  }, [enterCount, isCurrent]);

  function onKey({ key, isComposing }: { key: string; isComposing?: boolean }) {
    const step = ARROW_STEPS[key];
    // While kana are being converted, the arrows belong to the input method.
    if (!step || isComposing) return;
    setInput({ text, active: Math.max(-1, Math.min(places.length - 1, active + step)), enterCount: 0 });
  }

  function status() {
    if (error instanceof QueryTooLongError) return null;
    if (error) {
      return (
        <Notice tone="danger" title={t.failed} detail={t.failedHelp}>
          <Button label={common.retry} onPress={refetch} />
        </Notice>
      );
    }
    if (places.length > 0)
      return (
        <Text variant="caption" tone="secondary">
          {t.found(places.length)}
        </Text>
      );
    if (!text.trim()) return <EmptyState icon={Search} title={t.start} help={t.startHelp} />;
    return data?.text ? <EmptyState icon={SearchX} title={t.noMatch} help={t.noMatchHelp} /> : <Loading />;
  }

  return (
    <Column gap={8}>
      <TextField
        testID="place-query"
        label={t.field}
        placeholder={t.example}
        error={error instanceof QueryTooLongError ? t.tooLong(MAX_QUERY_LENGTH) : undefined}
        value={text}
        onChangeText={(typed) => setInput({ ...UNTOUCHED, text: typed })}
        onKeyPress={({ nativeEvent }) => onKey(nativeEvent)}
        onSubmitEditing={() => setInput({ text, active, enterCount: enterCount + 1 })}
        // react-native-web does not know `submitBehavior` yet.
        blurOnSubmit={false}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        inputMode="search"
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
      <Column aria-live="polite">{status()}</Column>
      <RowCard>
        {places.map((place, at) => (
          <PlaceRow key={place.key} place={place} isActive={at === active} onPress={() => onPick(place)} />
        ))}
      </RowCard>
    </Column>
  );
}
