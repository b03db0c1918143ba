import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme/index.js';
import { ActionBar } from './ActionBar.js';
import { LightStatusBar } from './LightStatusBar.js';

/** The space under a focused input that keeps its error line above the footer and the keyboard. */
const FIELD_ERROR_CLEARANCE = 48;

/**
 * Safe areas, scrolling, the keyboard and the fixed action bar.
 * @param {object} props
 * @param {React.ReactNode} [props.header] Fixed above the content.
 * @param {React.ReactNode} [props.banner] Fixed below the header, such as an OfflineBanner.
 * @param {React.ReactNode} [props.footer] The action bar, which stays above the keyboard.
 * @param {boolean} [props.isScrollable] False when the content is a list or fills the screen; it
 *   then has no padding.
 * @param {boolean} [props.isTab] The tab bar already covers the bottom inset.
 * @param {boolean} [props.isEdgeToEdge] The content starts under the status bar, and does not
 *   bounce, which on iOS would open a gap above it.
 * @param {boolean} [props.isDark]
 */
export function Screen({
  header,
  banner,
  footer,
  isScrollable = true,
  isTab = false,
  isEdgeToEdge = false,
  isDark = false,
  scrollRef,
  ScrollViewComponent,
  refreshControl,
  contentStyle,
  style,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;

  const actionBar = footer ? (
    <ActionBar
      bottomInset={bottomInset}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={isDark && styles.dark}
    >
      {footer}
    </ActionBar>
  ) : null;

  return (
    <View
      style={[
        styles.screen,
        isDark && styles.dark,
        { paddingTop: isEdgeToEdge ? 0 : insets.top },
        style,
      ]}
    >
      {isDark && <LightStatusBar />}
      {header}
      {banner}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            ScrollViewComponent={ScrollViewComponent}
            refreshControl={refreshControl}
            bottomOffset={footerHeight + FIELD_ERROR_CLEARANCE}
            extraKeyboardSpace={-bottomInset}
            bounces={!isEdgeToEdge}
            keyboardShouldPersistTaps="handled"
            style={styles.flexible}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: contentBottomInset + spacing.xl },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{actionBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.flexible}
        >
          <View style={[styles.flexible, { paddingBottom: contentBottomInset }, contentStyle]}>
            {children}
          </View>
          {actionBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.callBackground, borderTopColor: colors.callBackground },
  flexible: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
