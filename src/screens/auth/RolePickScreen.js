import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { spacing } from '../../theme/index.js';
import { RoleCard } from './RoleCard.js';

const ROLE_OPTIONS = {
  landlord: {
    title: 'Landlord',
    description: 'List your properties and show them on a live video call.',
    icon: 'key-outline',
    illustration: 'landlord',
  },
  tenant: {
    title: 'Tenant',
    description: 'Join viewings by invitation and compare your reports.',
    icon: 'home-search-outline',
    illustration: 'tenant',
  },
};

export function RolePickScreen() {
  const { profile } = useServices();
  const [selectedRole, setSelectedRole] = useState(null);
  const roleSave = useAction(() => profile.setRole(selectedRole));

  return (
    <Screen
      footer={
        <Button
          label={selectedRole ? `Continue as ${selectedRole}` : 'Choose a role'}
          disabled={!selectedRole}
          isBusy={roleSave.isPending}
          onPress={roleSave.run}
        />
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="h2">
          How will you use Porchlight?
        </AppText>
        <AppText>You can switch later in Settings.</AppText>
      </View>
      <View role="radiogroup" aria-label="Role" style={styles.options}>
        {Object.entries(ROLE_OPTIONS).map(([role, option]) => (
          <RoleCard
            key={role}
            {...option}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.lg },
  options: { flexGrow: 1, gap: spacing.lg },
});
