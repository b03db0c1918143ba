import { useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme/index.js';
import { ActionBar } from './ActionBar.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';

/** A bottom sheet whose content scrolls between its title and its `footer`. */
export function Sheet({
  isVisible,
  title,
  subtitle,
  footer,
  onClose,
  onDismissed,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);

  // The keyboard shortens the ScrollView, and iOS then leaves the focused input out of view.
  function scrollToFocusedInput({ nativeEvent: { layout: viewport } }) {
    if (!KeyboardController.isVisible()) return;
    const scrollView = scrollRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      const overflow = top + height + spacing.md - viewport.height;
      if (overflow > 0) scrollView.scrollTo({ y: Math.min(overflow, top), animated: false });
    });
  }

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={onClose}
      onDismissed={onDismissed}
      style={styles.overlay}
    >
      <View style={[styles.sheet, !footer && { paddingBottom: insets.bottom + spacing.md }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="h4" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="label" color={colors.secondary}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          ref={scrollRef}
          onLayout={scrollToFocusedInput}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            footer && styles.contentAboveFooter,
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
        {footer ? <ActionBar bottomInset={insets.bottom}>{footer}</ActionBar> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  contentAboveFooter: { paddingBottom: spacing.lg },
});
