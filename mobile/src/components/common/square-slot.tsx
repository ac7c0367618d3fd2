import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

const MIN_SIZE = 150;
const MAX_SIZE = 320;

/** Takes a column's free height, and centres the largest square illustration that fits in it. */
export function SquareSlot({ children }: { children: (size: number) => ReactNode }): ReactElement {
  const [size, setSize] = useState(MIN_SIZE);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.max(MIN_SIZE, Math.min(layout.width, layout.height, MAX_SIZE)));
  }

  return (
    <View style={styles.slot} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, minHeight: MIN_SIZE },
  content: { alignItems: 'center', justifyContent: 'center' },
});
