import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { listRoomCounts } from '../../../functions/domain/properties.js';
import { formatRent } from '../../../functions/domain/rent.js';
import { AppText } from '../../components/common/AppText.js';
import { ListCard } from '../../components/common/Card.js';
import { IconButton } from '../../components/common/IconButton.js';
import { IconCircle } from '../../components/common/IconCircle.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { Avatar } from '../../components/users/Avatar.js';
import { InviteHeading } from '../../components/viewings/InviteHeading.js';
import { ViewingSteps } from '../../components/viewings/ViewingSteps.js';
import { ViewingTimeRow } from '../../components/viewings/ViewingTimeRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toast.js';
import { InviteActions } from './InviteActions.js';
import { InviteFrame } from './InviteFrame.js';

function RoleSwitchNotice() {
  const { profile } = useServices();
  const roleSwitch = useAction(async () => {
    await profile.setRole('tenant');
    showToast('Switched to tenant');
  });

  return (
    <Notice
      icon="swap-horizontal"
      title="You’re in the landlord role"
      message="Switch to keep this viewing and its report in your tabs. Nothing is lost."
      action={{ label: 'Switch to tenant', isBusy: roleSwitch.isPending, onPress: roleSwitch.run }}
    />
  );
}

export function OpenInvite({ invite, now }) {
  const navigation = useNavigation();
  const { userId, role } = useSession();
  const { property, propertyId, host, hostId, status } = invite;
  const isAccepted = status === 'accepted';
  const openProperty = () => navigation.navigate('PropertyDetail', { propertyId });
  const openThread = () =>
    navigation.navigate('Thread', { propertyId, landlordId: hostId, tenantId: userId });

  return (
    <InviteFrame footer={<InviteActions invite={invite} now={now} />}>
      {role === 'landlord' && <RoleSwitchNotice />}
      <InviteHeading
        coverKey={property.coverKey}
        status={status}
        title={property.title}
        addressText={property.addressText}
      >
        <View style={styles.facts}>
          <AppText variant="title">{formatRent(property)}</AppText>
          <AppText variant="label">{listRoomCounts(property).join(' · ')}</AppText>
        </View>
      </InviteHeading>
      <ListCard>
        <ViewingTimeRow viewing={invite} now={now} />
        <ListRow
          title={host.displayName}
          subtitle="Your host"
          leading={<Avatar person={host} style={styles.leading} />}
          trailing={
            <IconButton
              icon="message-text-outline"
              variant="tint"
              label={`Message ${host.displayName}`}
              onPress={openThread}
            />
          }
          style={styles.row}
        />
        <ListRow
          title="Photos and floorplans"
          subtitle={isAccepted ? 'Look around before the call' : 'Available once you accept'}
          leading={
            <View style={styles.leading}>
              <IconCircle name={isAccepted ? 'image-multiple-outline' : 'lock-outline'} size={44} />
            </View>
          }
          onPress={isAccepted ? openProperty : undefined}
          style={styles.row}
        />
      </ListCard>
      <ViewingSteps />
    </InviteFrame>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  row: { paddingHorizontal: spacing.md },
  // Centres the 44 dp circles under the 56 dp date tile.
  leading: { marginHorizontal: 6 },
});
