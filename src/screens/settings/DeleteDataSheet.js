import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DELETION_CONFIRMATION } from '../../../functions/domain/account.js';
import { DELETED_USER_NAME } from '../../../functions/domain/users.js';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { FormTextField } from '../../components/common/FormTextField.js';
import { Icon } from '../../components/common/Icon.js';
import { Notice } from '../../components/common/Notice.js';
import { PasswordField } from '../../components/common/PasswordField.js';
import { Sheet } from '../../components/common/Sheet.js';
import { useDeletionForm } from '../../hooks/account/useDeletionForm.js';
import { colors, radii, spacing, tones } from '../../theme/index.js';

const CONSEQUENCES = [
  {
    icon: 'trash-can-outline',
    text: 'Your account, properties, photos, comments, answers, messages and reports are deleted, in both roles.',
  },
  {
    icon: 'calendar-remove-outline',
    text: 'Viewings you host are cancelled, and you leave the ones you’re invited to.',
  },
  {
    icon: 'account-off-outline',
    text: `You appear as “${DELETED_USER_NAME}” in other people’s messages and reports, which they keep.`,
  },
];

function ConsequenceList() {
  return (
    <View style={styles.consequences}>
      {CONSEQUENCES.map(({ icon, text }) => (
        <View key={icon} style={styles.consequence}>
          <Icon name={icon} color={tones.red.text} />
          <AppText variant="label" style={styles.consequenceText}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function DeleteDataSheet({ isVisible, onClose, onDismissed }) {
  const form = useDeletionForm();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function closeSheet() {
    if (!form.isSubmitting) onClose();
  }

  const footer = (
    <>
      {form.formError ? (
        <Notice tone="red" icon="alert-circle-outline" message={form.formError} />
      ) : null}
      <Button
        variant="danger"
        label="Delete everything"
        disabled={!form.isConfirmed}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="Delete my data"
      subtitle="This can’t be undone."
      footer={footer}
      onClose={closeSheet}
      onDismissed={onDismissed}
    >
      {/* On a small phone the list would push the fields behind the keyboard. */}
      {!isKeyboardVisible && <ConsequenceList />}
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" enterKeyHint="done" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  consequences: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.dangerTint,
  },
  consequence: { flexDirection: 'row', gap: spacing.md },
  consequenceText: { flex: 1 },
});
