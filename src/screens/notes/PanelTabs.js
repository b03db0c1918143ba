import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { colors, sizes, spacing } from '../../theme/index.js';

/** `tabs` is `[{ key, label }]`. They scroll sideways when large text makes them too wide. */
export function PanelTabs({ tabs, activeTab, onTabChange }) {
  const scrollRef = useRef(null);

  function selectTab(key) {
    if (key === tabs[0].key) scrollRef.current.scrollTo({ x: 0 });
    if (key === tabs.at(-1).key) scrollRef.current.scrollToEnd();
    onTabChange(key);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ key, label }) => (
          <PressableArea
            key={key}
            role="tab"
            aria-selected={key === activeTab}
            onPress={() => selectTab(key)}
            style={[styles.tab, key === activeTab && styles.activeTab]}
          >
            <AppText
              variant="bodySmall"
              weight={key === activeTab ? 'semibold' : 'medium'}
              color={key === activeTab ? colors.primary : colors.secondary}
            >
              {label}
            </AppText>
          </PressableArea>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  tab: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  activeTab: { borderBottomColor: colors.primary },
});
