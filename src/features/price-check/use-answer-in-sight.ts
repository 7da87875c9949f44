import { useRef, useState } from 'react';
import { Keyboard, type FlatList, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

/** Points of the answer that must show for its figure to be read. */
const HEADLINE_HEIGHT = 90;

/** Follows whether the answer, which lies beneath the form, has come into view. */
export function useAnswerInSight() {
  const list = useRef<FlatList<number>>(null);
  const points = useRef({ form: 0, view: Infinity, scrolled: 0 });
  const [isInSight, setInSight] = useState(true);
  function measure(change: Partial<typeof points.current>) {
    const { form, view, scrolled } = Object.assign(points.current, change);
    setInSight(form + HEADLINE_HEIGHT < scrolled + view);
  }

  const scrolling: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => measure({ view: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }) => measure({ scrolled: nativeEvent.contentOffset.y }),
  };
  return {
    isInSight,
    listProps: { ...scrolling, ref: list },
    onFormLayout: ({ nativeEvent }: LayoutChangeEvent) => measure({ form: nativeEvent.layout.height }),
    reveal() {
      Keyboard.dismiss();
      list.current?.scrollToOffset({ offset: points.current.form + 12 });
    },
  };
}
