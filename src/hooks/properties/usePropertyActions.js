import { showToast } from '../../utils/toast.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

const STATUS_MESSAGES = { active: 'Your property is active', archived: 'Property archived' };

/** A `useAction` result whose `run` takes `active` or `archived`. */
export function useStatusChange(propertyId) {
  const { properties } = useServices();

  return useAction(async (status) => {
    await properties.setStatus(propertyId, status);
    showToast(STATUS_MESSAGES[status]);
  });
}

/** A `useAction` result that deletes the property, and any draft of it on this device. */
export function usePropertyDeletion(propertyId, onDeleted) {
  const { properties, propertyDrafts } = useServices();

  return useAction(async () => {
    await properties.deleteProperty(propertyId);
    await propertyDrafts.discardDraft(propertyId);
    showToast('Property deleted');
    onDeleted();
  });
}
