import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Card, ListCard } from '../../components/common/Card.js';
import { IconCircle } from '../../components/common/IconCircle.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { colors, spacing } from '../../theme/index.js';
import { PRIVACY_SECTIONS } from './privacySections.js';
import { SettingsSection } from './SettingsSection.js';

export function PrivacyScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title="Your data" onBack={navigation.goBack} />}>
      <Card isDark style={styles.summary}>
        <IconCircle
          name="shield-check-outline"
          size={48}
          color={colors.gold}
          fill={colors.navyRaised}
        />
        <View style={styles.summaryText}>
          <AppText variant="title" color={colors.onDark}>
            We never record calls
          </AppText>
          <AppText variant="label" color={colors.secondaryOnDark}>
            Video and sound travel encrypted between the phones in a viewing.
          </AppText>
        </View>
      </Card>

      {PRIVACY_SECTIONS.map(({ title, items }) => (
        <SettingsSection key={title} title={title}>
          <ListCard>
            {items.map((item) => (
              <ListRow
                key={item.title}
                title={item.title}
                subtitle={item.text}
                leading={<IconCircle name={item.icon} />}
                style={styles.item}
              />
            ))}
          </ListCard>
        </SettingsSection>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryText: { flex: 1 },
  item: { alignItems: 'flex-start', paddingVertical: spacing.md },
});
