import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { PressableArea } from './PressableArea.js';

const TOAST_ICONS = {
  success: { name: 'check-circle', color: colors.successOnDark },
  error: { name: 'alert-circle', color: colors.warningOnDark },
};

function renderToast({ type, text1: message, props, isVisible, hide }) {
  if (!isVisible) return null;
  const action = props?.action;

  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <Icon {...TOAST_ICONS[type]} />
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

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

/** Shows what `showToast` and `showErrorToast` send, below the screen's header. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + 60} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: sizes.control,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.navyRaised,
    ...shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
