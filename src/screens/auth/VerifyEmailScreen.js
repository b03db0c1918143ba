import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Notice } from '../../components/common/Notice.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { AuthLayout } from './AuthLayout.js';
import { MailConfirmation } from './MailConfirmation.js';

const HEADING = {
  title: 'Verify your e-mail',
  subtitle: 'It keeps invitations between the people they’re meant for.',
};

export function VerifyEmailScreen({ navigation }) {
  const { authentication } = useServices();
  const { email, isEmailVerified } = useSession();
  const [isStillUnverified, setIsStillUnverified] = useState(false);
  const verificationCheck = useAction(async () => {
    setIsStillUnverified(!(await authentication.refreshEmailVerification()));
  });

  if (isEmailVerified) {
    return (
      <AuthLayout {...HEADING} footer={<Button label="Continue" onPress={navigation.goBack} />}>
        <EmptyState
          illustration="verified"
          title="You’re verified"
          message="You can now send and accept invitations."
          style={styles.confirmation}
        />
      </AuthLayout>
    );
  }

  const footer = (
    <>
      {isStillUnverified && (
        <Notice tone="amber" message="Not verified yet. Open the link, then try again." />
      )}
      <Button
        label="I’ve opened the link"
        isBusy={verificationCheck.isPending}
        onPress={verificationCheck.run}
      />
    </>
  );

  return (
    <AuthLayout {...HEADING} footer={footer}>
      <MailConfirmation
        introduction="Open the link that we sent to"
        email={email}
        onResend={authentication.sendVerificationEmail}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  confirmation: { padding: 0 },
});
