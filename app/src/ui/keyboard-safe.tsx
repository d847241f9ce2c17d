import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

/** Fills its parent, less what the keyboard covers. Edge-to-edge Android no longer resizes, so both pad. */
export function KeyboardSafe({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  // KeyboardAvoidingView assumes that it starts at the window's top, which a banner above it makes untrue.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={{ flex: 1 }}
      onLayout={() => frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
