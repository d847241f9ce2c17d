import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFieldAboveKeyboard } from '../device/use-field-above-keyboard';
import { space } from './theme';
import { useRefreshControl } from './use-refresh-control';

const RevealContext = createContext<((view: View) => void) | null>(null);

/** A ref for a view, and a function that scrolls the nearest screen or sheet to it. */
export function useReveal() {
  const scrollTo = use(RevealContext);
  const view = useRef<View>(null);
  const reveal = useCallback(() => {
    if (view.current) scrollTo?.(view.current);
  }, [scrollTo]);
  return [view, reveal] as const;
}

interface ScrollerProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  onRefresh?: () => unknown;
}

export function Scroller({ children, contentStyle, onRefresh }: ScrollerProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useFieldAboveKeyboard(scroll, content);
  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) => scroll.current?.scrollTo({ y: top - space.lg }));
  }, []);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={content} collapsable={false} style={[{ flexGrow: 1 }, contentStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
