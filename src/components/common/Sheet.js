import { memo, useMemo, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../theme/useReducedMotion.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

const DRAG_START_DISTANCE = 6;
const DISMISS_DISTANCE = 80;

function useDragToDismiss(onDismiss) {
  const [offset] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START_DISTANCE,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) =>
          dy > DISMISS_DISTANCE ? onDismiss() : offset.setValue(0),
        onPanResponderTerminate: () => offset.setValue(0),
      }),
    [offset, onDismiss],
  );
  return { offset, panHandlers };
}

function SheetPanel({ title, onClose, children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { offset, panHandlers } = useDragToDismiss(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { transform: [{ translateY: offset }] }]}
      >
        <View {...panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.gutter },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

// Skips the panel's render while isVisible is false, so a closing sheet keeps its last content.
const MemoizedSheetPanel = memo(SheetPanel, (_, nextProps) => !nextProps.isVisible);

/** A bottom sheet. Android's back button, a downward drag, the backdrop and Close all call onClose. */
export function Sheet({ isVisible, ...panelProps }) {
  const isMotionReduced = useReducedMotion();
  // A screen can hold many sheets, so none mounts its modal before it first opens.
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      <MemoizedSheetPanel isVisible={isVisible} {...panelProps} />
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
    // A closing sheet still takes presses, so that a double tap does not reach the screen below.
    pointerEvents: 'auto',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maximumContentWidth,
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
