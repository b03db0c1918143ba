import { AppText } from '../../components/common/AppText.js';
import { ListCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { VerifyEmailNotice } from '../auth/VerifyEmailNotice.js';
import { DeleteDataRow } from './DeleteDataRow.js';
import { NotificationSection } from './NotificationSection.js';
import { ProfileCard } from './ProfileCard.js';
import { RoleSection } from './RoleSection.js';
import { SettingsSection } from './SettingsSection.js';
import { SignOutRow } from './SignOutRow.js';

export function SettingsScreen({ navigation }) {
  const { config } = useServices();
  const { profile, email } = useSession();
  const connectivity = useConnectivity();

  return (
    <Screen
      isTab
      header={<TabHeader title="Settings" />}
      banner={<OfflineBanner {...connectivity} />}
    >
      <ProfileCard
        profile={profile}
        email={email}
        onEdit={() => navigation.navigate('EditProfile')}
      />
      <VerifyEmailNotice message="You need it to send and accept invitations." />
      <RoleSection role={profile.role} />
      <NotificationSection settings={profile.notificationSettings} />

      <SettingsSection title="Privacy">
        <ListCard>
          <ListRow
            icon="shield-check-outline"
            title="Your data and who sees it"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="account-cancel-outline"
            title="Blocked people"
            onPress={() => navigation.navigate('BlockedPeople')}
          />
        </ListCard>
      </SettingsSection>

      <SettingsSection title="Account">
        <ListCard>
          <SignOutRow />
        </ListCard>
        <ListCard>
          <DeleteDataRow />
        </ListCard>
      </SettingsSection>

      <AppText variant="caption" align="center">
        Porchlight · Version {config.appVersion}
      </AppText>
    </Screen>
  );
}
