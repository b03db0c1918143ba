import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { listCurrencyOptions, resolveCurrencyCode } from '../../../functions/domain/currencies.js';
import { propertyDetailsSchema } from '../../../functions/domain/properties.js';
import { isPhotoMissing } from '../../../functions/domain/propertyDrafts.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { showErrorToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';

/**
 * The editor's form, written to the draft as it is typed. `saveProperty(status)` validates and requests
 * the save, or calls `onInvalid` with the invalid field names, of which `photos` may be one.
 */
export function usePropertyForm(draft, onInvalid) {
  const { propertyId } = draft;
  const { propertyDrafts, adapters } = useServices();
  const [requestedStatus, setRequestedStatus] = useState(draft.save?.status);
  const [currencyOptions] = useState(() =>
    listCurrencyOptions([
      draft.values.currencyCode,
      resolveCurrencyCode(adapters.getDeviceCurrencyCode()),
    ]),
  );
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: draft.values,
    resolver: zodResolver(propertyDetailsSchema),
    mode: 'onTouched',
    shouldFocusError: false,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => propertyDrafts.setValues(propertyId, { ...values }),
      }),
    [subscribe, propertyDrafts, propertyId],
  );

  function saveProperty(status) {
    setRequestedStatus(status);
    const photoFields = isPhotoMissing(draft, status) ? ['photos'] : [];
    const submitForm = handleSubmit(
      () =>
        photoFields.length > 0
          ? onInvalid(photoFields)
          : propertyDrafts.saveDraft(propertyId, status),
      (errors) => onInvalid([...photoFields, ...Object.keys(errors)]),
    );
    return submitForm().catch(showErrorToast);
  }

  return {
    control,
    currencyOptions,
    photoError: isPhotoMissing(draft, requestedStatus)
      ? getErrorMessage({ code: 'photo-required' })
      : null,
    saveProperty,
    stopSave: () => propertyDrafts.stopSave(propertyId).catch(showErrorToast),
  };
}
