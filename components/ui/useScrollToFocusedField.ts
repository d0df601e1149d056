import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

type FocusedFieldScroller = {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  /** The view under the sticky header that holds the fields. */
  contentRef: RefObject<View | null>;
  scrollToFocusedField: () => void;
};

const LABEL_CLEARANCE = 32;

/** A sheet shrinks above the keyboard, but does not scroll the focused field into view. */
export function useScrollToFocusedField(isEnabled: boolean): FocusedFieldScroller {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, fieldTop) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, fieldTop - LABEL_CLEARANCE) }),
    );
  }, []);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [isEnabled, scrollToFocusedField]);
  return { scrollViewRef, contentRef, scrollToFocusedField };
}
