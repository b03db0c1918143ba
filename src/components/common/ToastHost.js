import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';
import { hideToast, registerToastHost, toastStore } from '../../utils/toast.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { PressableArea } from './PressableArea.js';

const HEADER_HEIGHT = 60;

function Toast({ toast }) {
  const insets = useSafeAreaInsets();
  const { message, action, isError } = toast;

  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? colors.warningOnDark : colors.successOnDark}
      />
      <AppText variant="label" weight="medium" color={colors.onDark} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressableArea onPress={runAction} style={styles.action}>
          <AppText variant="label" weight="bold" color={colors.gold}>
            {action.label}
          </AppText>
        </PressableArea>
      )}
    </View>
  );
}

/**
 * Shows the current toast. A Modal covers the app's own host, so each overlay mounts one too, and
 * a toast moves to the host beneath when its overlay closes.
 */
export function ToastHost() {
  const hostId = useId();
  const { toast, hostIds } = useStore(toastStore);
  useEffect(() => registerToastHost(hostId), [hostId]);

  return toast && hostIds.at(-1) === hostId ? <Toast toast={toast} /> : null;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.secondaryOnDark,
    backgroundColor: colors.navyRaised,
    ...shadows.raised,
  },
  message: { flex: 1, pointerEvents: 'none', paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
