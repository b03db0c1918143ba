import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Chip } from '../../components/common/Chip.js';
import { useOptimisticValue } from '../../hooks/account/useOptimisticValue.js';
import { useServices } from '../../hooks/useServices.js';
import { spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toast.js';
import { SettingsSection } from './SettingsSection.js';

const ROLE_OPTIONS = [
  { value: 'landlord', label: 'Landlord', icon: 'key-outline' },
  { value: 'tenant', label: 'Tenant', icon: 'home-search-outline' },
];

export function RoleSection({ role }) {
  const { profile } = useServices();
  const [selectedRole, changeRole] = useOptimisticValue(role, async (newRole) => {
    await profile.setRole(newRole);
    showToast(`You’re now using Porchlight as a ${newRole}`);
  });

  return (
    <SettingsSection title="Your role">
      <View role="radiogroup" aria-label="Your role" style={styles.options}>
        {ROLE_OPTIONS.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            isSelected={value === selectedRole}
            style={styles.option}
            onPress={() => changeRole(value)}
          />
        ))}
      </View>
      <AppText variant="caption">Switching keeps your viewings, reports and messages.</AppText>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1 },
});
