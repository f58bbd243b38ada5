import { type ReactNode, type Ref, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useIsLargeText } from './appearance';

interface PinnedToolbarScrollViewProps extends ScrollViewProps {
  ref: Ref<ScrollView>;
  header: ReactNode;
  toolbar: ReactNode;
}

/**
 * Keeps `toolbar` at the top of the parent view once `header` has scrolled away. This replaces
 * `stickyHeaderIndices`, whose controls lose taps on phones: they are measured at their unpinned
 * position (facebook/react-native#51763).
 */
export function PinnedToolbarScrollView({
  header,
  toolbar,
  children,
  ...scrollViewProps
}: PinnedToolbarScrollViewProps): ReactNode {
  const headerHeight = useRef(0);
  const scrollOffset = useRef(0);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  // With large text, a pinned toolbar would leave too little room to read.
  const isPinned = !useIsLargeText() && isHeaderHidden;

  const updateHeaderVisibility = (): void =>
    setIsHeaderHidden(scrollOffset.current > headerHeight.current);
  const measuredToolbar = (
    <View onLayout={event => setToolbarHeight(event.nativeEvent.layout.height)}>{toolbar}</View>
  );

  return (
    <>
      <ScrollView
        {...scrollViewProps}
        scrollEventThrottle={16}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
          updateHeaderVisibility();
        }}
      >
        <View
          onLayout={event => {
            headerHeight.current = event.nativeEvent.layout.height;
            updateHeaderVisibility();
          }}
        >
          {header}
        </View>
        <View style={isPinned && { height: toolbarHeight }}>{!isPinned && measuredToolbar}</View>
        {children}
      </ScrollView>
      {isPinned && (
        <View testID="pinned-toolbar" style={styles.pinned}>
          {measuredToolbar}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pinned: { position: 'absolute', top: 0, start: 0, end: 0 } });
