import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { InviteResponseButtons } from '../../components/viewings/InviteResponseButtons.js';
import { JoinStatus } from '../../components/viewings/JoinStatus.js';
import { useInviteResponse } from '../../hooks/viewings/useInviteResponse.js';
import { colors, spacing } from '../../theme/index.js';

/** The action bar of an open invite, by the invitee's current answer. */
export function InviteActions({ invite, now }) {
  const navigation = useNavigation();
  const response = useInviteResponse(invite.id);
  const { accept, decline } = response;

  if (invite.status === 'sent') return <InviteResponseButtons response={response} />;

  if (invite.status === 'declined') {
    return (
      <>
        <AppText variant="label" color={colors.secondary} align="center">
          You can change your answer until the viewing ends.
        </AppText>
        <Button label="Accept instead" isBusy={accept.isPending} onPress={accept.run} />
      </>
    );
  }

  return (
    <>
      <JoinStatus viewing={{ ...invite, status: invite.viewingStatus }} now={now} />
      <View style={styles.row}>
        <Button
          label="Decline"
          variant="outline"
          isBusy={decline.isPending}
          onPress={decline.run}
          style={styles.secondary}
        />
        <Button
          label="Open lobby"
          icon="video-outline"
          onPress={() => navigation.navigate('Lobby', { viewingId: invite.viewingId })}
          style={styles.primary}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  secondary: { minWidth: 112 },
  primary: { flex: 1 },
});
