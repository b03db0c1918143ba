import { useEffect, useEffectEvent } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme/index.js';
import { ToastHost } from './ToastHost.js';

/** A Modal keeps its children until its dismissal ends, on both platforms. */
function DismissalListener({ onDismissed }) {
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => () => notifyDismissed(), []);
  return null;
}

/**
 * The scrim behind sheets and dialogs. A tap on it and the Android back button call `onClose`.
 * iOS cannot present a picker or another overlay until `onDismissed`.
 */
export function Overlay({ isVisible, label, onClose, onDismissed, style, children }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.content, { paddingTop: insets.top + spacing.lg }, style]}
      >
        {children}
      </KeyboardAvoidingView>
      <ToastHost />
      <DismissalListener onDismissed={onDismissed} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});
