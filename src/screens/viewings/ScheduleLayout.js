import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatTimeZone, isSupportedTimeZone } from '../../../functions/domain/timeZones.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Notice } from '../../components/common/Notice.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ActionSummary } from '../../components/viewings/ActionSummary.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { spacing } from '../../theme/index.js';
import { formatDate, formatTime } from '../../utils/dates.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';

function TimeSummary({ time: { values, endsAt, now } }) {
  const { startsAt, timeZone } = values;
  return (
    <ActionSummary
      title={`${formatDate(startsAt, now)}, ${formatTime(startsAt)}–${formatTime(endsAt)}`}
      detail={isSupportedTimeZone(timeZone) ? formatTimeZone(startsAt, timeZone) : timeZone}
    />
  );
}

/** The frame of both scheduling forms. `form` is the result of `useScheduleSubmission`. */
export function ScheduleLayout({
  title,
  time,
  form,
  submitButton,
  errorAction,
  scrollRef,
  children,
}) {
  const navigation = useNavigation();
  const connectivity = useConnectivity();

  return (
    <Screen
      header={<ScreenHeader title={title} onClose={navigation.goBack} />}
      banner={<OfflineBanner {...connectivity} />}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={
        <>
          {form.error && (
            <Notice
              tone="red"
              icon="alert-circle-outline"
              message={getErrorMessage(form.error)}
              action={errorAction}
            />
          )}
          <TimeSummary time={time} />
          {submitButton}
        </>
      }
    >
      {children}
      <Dialog
        title="Discard your changes?"
        message="What you changed here won’t be saved or sent."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        {...form.discardDialog}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg + spacing.xs },
});
