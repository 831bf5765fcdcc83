import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { createStylesHook, radii, spacing } from '@/theme';

import { useHideBackground } from './ModalBackground';
import { Text } from './Text';

const OWN_SCROLLING_PROPS = {
  snapPoints: ['80%'],
  enableDynamicSizing: false,
  enableContentPanningGesture: false,
};

interface SheetProps extends PropsWithChildren {
  title?: string;
  /** Gives a fixed height, with no title or side padding, to `children` that scroll by themselves. */
  hasOwnScrolling?: boolean;
  /** False for content with a vertical gesture of its own, such as a picker wheel. */
  isContentDraggable?: boolean;
  onClose: () => void;
}

/** A bottom sheet that opens when it is mounted and slides away when it is unmounted. */
export function Sheet({
  title,
  hasOwnScrolling = false,
  isContentDraggable = true,
  onClose,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useBackHandler(onClose);
  useHideBackground();
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss() {
    // After an unmount the ref is null, and `onClose` would close the sheet that replaced this one.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      enableContentPanningGesture={isContentDraggable}
      onDismiss={handleDismiss}
      topInset={insets.top + spacing.lg}
      backdropComponent={Backdrop}
      containerComponent={ModalContainer}
      backgroundComponent={Background}
      handleComponent={Handle}
      {...(hasOwnScrolling && OWN_SCROLLING_PROPS)}
    >
      {hasOwnScrolling ? (
        <View style={[styles.fixedContent, { paddingBottom: insets.bottom }]}>{children}</View>
      ) : (
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title !== undefined && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )}
          {children}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver inside the sheet. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View aria-modal style={useStyles().container}>
      {children}
    </View>
  );
}

// The library's background and handle are announced as adjustable controls named "Bottom Sheet".
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  handle: {
    width: 36,
    height: 4,
    margin: 10,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.secondary,
    opacity: 0.4,
  },
  fixedContent: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));
