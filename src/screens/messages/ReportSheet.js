import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  ABUSE_DETAILS_MAX_LENGTH,
  ABUSE_REASON_LABELS,
  abuseReportSchema,
  RECENT_MESSAGE_COUNT,
} from '../../../functions/domain/messages.js';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chip.js';
import { Field } from '../../components/common/Field.js';
import { FormTextField } from '../../components/common/FormTextField.js';
import { Sheet } from '../../components/common/Sheet.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { colors, spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toast.js';

function ReasonField({ control }) {
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <Field label="What happened?" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {Object.entries(ABUSE_REASON_LABELS).map(([reason, label]) => (
          <Chip
            key={reason}
            label={label}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
    </Field>
  );
}

export function ReportSheet({ isVisible, threadId, firstName, onClose }) {
  const { safety } = useServices();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(abuseReportSchema),
    defaultValues: { reason: null, details: '' },
  });
  const sendReport = useAction(async (report) => {
    await safety.reportUser({ threadId, ...report });
    onClose();
    reset();
    showToast('Report sent. Thank you for telling us.');
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={`Report ${firstName}`}
      onClose={onClose}
      footer={
        <Button
          label="Send report"
          isBusy={sendReport.isPending}
          onPress={handleSubmit(sendReport.run)}
        />
      }
    >
      <AppText variant="label" color={colors.secondary}>
        Our support team gets your report and the last {RECENT_MESSAGE_COUNT} messages. {firstName}{' '}
        isn’t told.
      </AppText>
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="details"
        label="Details (optional)"
        multiline
        characterLimit={ABUSE_DETAILS_MAX_LENGTH}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
