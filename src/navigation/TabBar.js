import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText.js';
import { CountBadge } from '../components/common/CountBadge.js';
import { Icon } from '../components/common/Icon.js';
import { PressableArea } from '../components/common/PressableArea.js';
import { colors, spacing } from '../theme/index.js';

const TAB_ICONS = {
  Properties: 'home',
  Viewings: 'video',
  Reports: 'file-document',
  Messages: 'message-text',
  Settings: 'cog',
};

function Tab({ name, badgeCount = 0, isSelected, onPress }) {
  const color = isSelected ? colors.primary : colors.secondary;

  return (
    <PressableArea
      role="tab"
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={25}
          color={color}
        />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
      >
        {name}
      </AppText>
    </PressableArea>
  );
}

/** Sized by its content, unlike the default bar, whose fixed height clips larger text. */
export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  badge: { position: 'absolute', top: -5, left: 15 },
});
