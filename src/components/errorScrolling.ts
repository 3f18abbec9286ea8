import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves room above an error for its field and label. */
const SCROLL_MARGIN = 260;

type ScrollToError = (errorView: View) => void;

export const ErrorScrollingContext = createContext<ScrollToError | null>(null);

/** Scrolls to the first of the errors that one submit produces, which may be out of view. */
export function useErrorScrolling(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): ScrollToError {
  const isScheduled = useRef(false);
  return useCallback(
    (errorView) => {
      if (isScheduled.current) return;
      isScheduled.current = true;
      requestAnimationFrame(() => {
        isScheduled.current = false;
        if (!contentRef.current) return;
        errorView.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0) }),
        );
      });
    },
    [scrollRef, contentRef],
  );
}
