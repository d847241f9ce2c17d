import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface PagerProps {
  index: number;
  onChange: (index: number) => void;
  /** One child for each page. */
  children: ReactNode[];
}

/** Pages that turn by a swipe, or when `index` changes. */
export function Pager({ index, onChange, children }: PagerProps) {
  const scroll = useRef<ScrollView>(null);
  const inView = useRef(index);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (index !== inView.current) scroll.current?.scrollTo({ x: index * width });
  }, [index, width]);

  function follow(offset: number) {
    const page = Math.round(offset / width);
    if (page === inView.current || !(page in children)) return;
    const headingForIndex = Math.abs(index - page) < Math.abs(index - inView.current);
    inView.current = page;
    if (!headingForIndex) onChange(page);
  }

  return (
    <ScrollView
      ref={scroll}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={() => scroll.current?.scrollTo({ x: index * width, animated: false })}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
    >
      {children.map((page, position) => (
        <View
          key={position}
          aria-hidden={position !== index}
          style={{ width, flexGrow: 1, flexShrink: 1, overflow: 'hidden' }}
        >
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
