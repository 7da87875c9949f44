import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Moves the keyboard's focus to an element when its screen comes to the front, unless a field has taken it. */
export function useFocusOnArrival() {
  const target = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const { activeElement } = document;
      const isTyping = activeElement instanceof HTMLInputElement && activeElement.offsetParent !== null;
      if (!isTyping) target.current?.focus({ preventScroll: true });
    }, []),
  );
  return target;
}
