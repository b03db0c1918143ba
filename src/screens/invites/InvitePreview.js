import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Notice } from '../../components/common/Notice.js';
import { InviteHeading } from '../../components/viewings/InviteHeading.js';
import { ViewingSteps } from '../../components/viewings/ViewingSteps.js';
import { ViewingTimeRow } from '../../components/viewings/ViewingTimeRow.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { useInvitePreview } from '../../hooks/viewings/useInvitePreview.js';
import { ClosedInviteLink } from './ClosedInvite.js';
import { InviteFrame } from './InviteFrame.js';
import { InviteOnly } from './InviteOnly.js';
import { InvitePending } from './InvitePending.js';

/** An invite as its link shows it to a user who is signed out or not yet verified. */
export function InvitePreview({ link }) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const query = useInvitePreview(link);
  const now = useNow(MINUTE_MS);
  const preview = query.data;

  if (query.error?.code === 'invite-only') return <InviteOnly link={link} />;
  if (query.error?.code === 'invite-link-invalid')
    return <ClosedInviteLink availability="invalid" />;
  if (!preview) return <InvitePending query={query} />;
  if (preview.availability !== 'open')
    return <ClosedInviteLink availability={preview.availability} />;

  const footer = userId ? (
    <Button label="Verify e-mail to accept" onPress={() => navigation.navigate('VerifyEmail')} />
  ) : (
    <>
      <Button label="Sign in to accept" onPress={() => navigation.navigate('SignIn')} />
      <Button
        label="Create account"
        variant="outline"
        onPress={() => navigation.navigate('SignUp')}
      />
    </>
  );

  return (
    <InviteFrame footer={footer}>
      <InviteHeading coverUrl={preview.coverUrl} status="sent" title={preview.title} />
      <Card isPadded={false}>
        <ViewingTimeRow viewing={preview} now={now} />
      </Card>
      <Notice
        icon="lock-outline"
        message={
          userId
            ? 'Verify your e-mail address to see the details and give your answer.'
            : 'Use the address that received this invitation.'
        }
      />
      <ViewingSteps />
    </InviteFrame>
  );
}
