import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { InviteeField } from '../../components/viewings/InviteeField.js';
import { SendInvitationsButton } from '../../components/viewings/SendInvitationsButton.js';
import { useServices } from '../../hooks/useServices.js';
import { useInviteeList } from '../../hooks/viewings/useInviteeList.js';
import { useScheduleSubmission } from '../../hooks/viewings/useScheduleSubmission.js';
import { useViewingTime } from '../../hooks/viewings/useViewingTime.js';
import { showToast } from '../../utils/toast.js';
import { VerifyEmailNotice } from '../auth/VerifyEmailNotice.js';
import { PropertyChoice } from './PropertyChoice.js';
import { ScheduleLayout } from './ScheduleLayout.js';
import { TimeFields } from './TimeFields.js';

/** `properties` are the host's active ones. */
export function NewViewingForm({ properties, initialPropertyId }) {
  const navigation = useNavigation();
  const { viewings, adapters } = useServices();
  const scrollRef = useRef(null);
  const inviteeInputRef = useRef(null);
  // One ID for the life of the form, so that a retry cannot create a second viewing.
  const [viewingId] = useState(() => adapters.createId());
  const [propertyId, setPropertyId] = useState(
    initialPropertyId ?? (properties.length === 1 ? properties[0].id : null),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const property = properties.find(({ id }) => id === propertyId);
  const time = useViewingTime({ viewingId });
  const invitees = useInviteeList();

  const openViewing = () => navigation.replace('ViewingDetail', { viewingId });
  const form = useScheduleSubmission({
    isDirty: time.isDirty || invitees.isDirty,
    save: viewings.scheduleViewing,
    onSaved() {
      openViewing();
      showToast('Viewing scheduled');
    },
  });

  function handleSubmit() {
    const emails = invitees.validate();
    setHasSubmitted(true);
    if (!property || time.errorMessage) scrollRef.current.scrollTo({ y: 0 });
    else if (!emails) inviteeInputRef.current.focus();
    else form.submit({ viewingId, propertyId, ...time.values, emails });
  }

  return (
    <ScheduleLayout
      title="Schedule viewing"
      time={time}
      form={form}
      errorAction={
        form.error?.code === 'viewing-exists' && { label: 'Open viewing', onPress: openViewing }
      }
      scrollRef={scrollRef}
      submitButton={
        <SendInvitationsButton
          count={invitees.sendCount}
          isBusy={form.isSubmitting}
          onPress={handleSubmit}
        />
      }
    >
      <VerifyEmailNotice message="You can send invitations once it’s verified." />
      <PropertyChoice
        properties={properties}
        property={property}
        error={hasSubmitted && !property ? 'Choose the property to show' : null}
        onChange={setPropertyId}
      />
      <TimeFields time={time} />
      <InviteeField invitees={invitees} ref={inviteeInputRef} />
    </ScheduleLayout>
  );
}
