import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Room for the hint or the error under a field. */
const ROOM_BELOW = 36;

/** Scrolls to the focused field if the keyboard, or a footer that it has pushed up, now covers it. */
export function useFieldAboveKeyboard(scroll: RefObject<ScrollView | null>, content: RefObject<View | null>) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput() as View | null;
      const frame = scroll.current?.getNativeScrollRef();
      if (!field || !frame || !content.current?.contains(field)) return;

      const inView = frame.getBoundingClientRect();
      const covered = field.getBoundingClientRect().bottom + ROOM_BELOW - inView.bottom;
      const scrolled = inView.top - content.current.getBoundingClientRect().top;
      if (covered > 0) scroll.current?.scrollTo({ y: scrolled + covered });
    });
    return () => subscription.remove();
  }, [scroll, content]);
}
