import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Illustration } from '../../components/common/Illustration.js';
import { useAction } from '../../hooks/useAction.js';
import { colors, spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toast.js';

/** Shows the address that a link went to, then `children` and Resend. */
export function MailConfirmation({ introduction, email, onResend, children }) {
  const resend = useAction(async () => {
    await onResend();
    showToast('Link sent again');
  });

  return (
    <>
      <View style={styles.summary}>
        <Illustration name="invite" width={200} height={126} style={styles.illustration} />
        <AppText variant="bodySmall" align="center">
          {introduction}
        </AppText>
        <AppText weight="semibold" color={colors.heading} align="center">
          {email}
        </AppText>
        <AppText variant="caption" align="center">
          Not there? Check your spam.
        </AppText>
      </View>
      {children}
      <Button
        label="Resend"
        variant="text"
        isCompact
        isBusy={resend.isPending}
        onPress={resend.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  illustration: { alignSelf: 'center', marginBottom: spacing.sm },
});
