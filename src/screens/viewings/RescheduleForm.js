import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Notice } from '../../components/common/Notice.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { useServices } from '../../hooks/useServices.js';
import { useScheduleSubmission } from '../../hooks/viewings/useScheduleSubmission.js';
import { useViewingTime } from '../../hooks/viewings/useViewingTime.js';
import { formatTimeRange } from '../../utils/dates.js';
import { showToast } from '../../utils/toast.js';
import { ScheduleLayout } from './ScheduleLayout.js';
import { TimeFields } from './TimeFields.js';

export function RescheduleForm({ viewing }) {
  const navigation = useNavigation();
  const { viewings } = useServices();
  const time = useViewingTime({ viewingId: viewing.id, viewing });

  const form = useScheduleSubmission({
    isDirty: time.isDirty,
    save: viewings.rescheduleViewing,
    onSaved() {
      navigation.goBack();
      showToast('Viewing rescheduled');
    },
  });

  return (
    <ScheduleLayout
      title="Reschedule"
      time={time}
      form={form}
      submitButton={
        <Button
          label="Save new time"
          icon="calendar-check-outline"
          disabled={!time.isDirty || time.errorMessage !== null}
          isBusy={form.isSubmitting}
          onPress={() => form.submit({ viewingId: viewing.id, ...time.values })}
        />
      }
    >
      <Card isPadded={false}>
        <PropertyRow
          property={viewing.property}
          details={[`Currently: ${formatTimeRange(viewing.startsAt, viewing.endsAt, time.now)}`]}
        />
      </Card>
      <TimeFields time={time} />
      <Notice
        icon="email-sync-outline"
        message="Everyone you invited gets an e-mail that updates their calendar."
      />
    </ScheduleLayout>
  );
}
