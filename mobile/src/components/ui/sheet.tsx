import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { ToastHost } from './toast';

interface SheetProps {
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open while mounted. The `Modal` keeps TalkBack inside the sheet and receives Android's back
 * button. It is a separate window, so it needs its own gesture root and toast host.
 */
export function Sheet({ onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // Under reduced motion, a resize during the mount animation leaves the sheet half open.
          animateOnMount={!isMotionReduced}
          enablePanDownToClose
          topInset={insets.top + spacing.xl}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {/* Hides content that scrolls under the system navigation bar. */}
        <View
          style={[styles.bottomInset, { height: insets.bottom, backgroundColor: colors.surface }]}
        />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes this sheet"
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.primaryMuted }]} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  bottomInset: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.pill,
  },
});
