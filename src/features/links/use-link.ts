import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { defineStore } from '@/features/app-state/define-store';
import { paramsOf, type LinkParams, type LinkPart } from './link-part';

interface LinkProblems {
  /** Parameters of the last link that were left out. */
  ignored: string[];
  setIgnored: (ignored: string[]) => void;
  alsoIgnore: (more: string[]) => void;
}

export const useLinkProblems = defineStore<LinkProblems>(() => (set) => ({
  ignored: [],
  setIgnored: (ignored) => set({ ignored }),
  alsoIgnore: (more) => set(({ ignored }) => ({ ignored: [...ignored, ...more] })),
}));

/**
 * Keeps a screen's address and the app's state in step: a link sets the state, and the state is
 * written back while the screen is in front.
 */
export function useLink(...parts: LinkPart[]): void {
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const isFocused = useIsFocused();
  const address = useLocalSearchParams();
  const setIgnored = useLinkProblems((state) => state.setIgnored);

  const fromState = paramsOf(parts);
  const fromAddress: LinkParams = Object.fromEntries(
    Object.keys(fromState).map((name) => [name, address[name]?.toString() || undefined]),
  );
  const [stateKey, addressKey] = [JSON.stringify(fromState), JSON.stringify(fromAddress)];

  /** Our own writes come back a moment later, and must not be mistaken for a new link. */
  const echoes = useRef<string[]>([]);

  const readAddress = useEffectEvent(() => {
    const echo = echoes.current.indexOf(addressKey);
    echoes.current = echo < 0 ? [] : echoes.current.slice(echo + 1);
    // An address that says nothing, as when one screen opens another, leaves the state alone.
    if (echo < 0 && addressKey !== '{}') setIgnored(parts.flatMap((part) => part.apply(fromAddress)));
  });
  useLayoutEffect(() => readAddress(), [addressKey]);

  const writeAddress = useEffectEvent(() => {
    if (stateKey === (echoes.current.at(-1) ?? addressKey)) return;
    echoes.current.push(stateKey);
    navigation.setParams(fromState);
  });
  useEffect(() => {
    if (!isFocused) return;
    // Waits a turn, so that a link which has just been read has reached the state.
    const turn = setTimeout(() => writeAddress());
    return () => clearTimeout(turn);
  }, [isFocused, stateKey, addressKey]);
}
