import { useState } from 'react';
import { useStore } from 'zustand';
import { resolveCurrencyCode } from '../../../functions/domain/currencies.js';
import {
  createDraftFromProperty,
  createEmptyDraft,
} from '../../../functions/domain/propertyDrafts.js';
import { useServices } from '../useServices.js';
import { useProperty } from './useProperty.js';
import { usePropertyMedia } from './usePropertyMedia.js';

/**
 * A query of the draft that the editor starts from: the device's, else one made from the stored
 * property, else an empty one when there is no `propertyId`. Once found, the draft never changes.
 */
export function useInitialDraft(propertyId) {
  const { propertyDrafts, adapters } = useServices();
  const isRestored = useStore(propertyDrafts, (state) => state.isRestored);
  const deviceDraft = useStore(propertyDrafts, (state) => state.drafts[propertyId]);
  const [initialDraft, setInitialDraft] = useState(() =>
    propertyId
      ? null
      : createEmptyDraft({
          propertyId: adapters.createId(),
          currencyCode: resolveCurrencyCode(adapters.getDeviceCurrencyCode()),
        }),
  );

  const needsStoredProperty = isRestored && !initialDraft && !deviceDraft;
  const propertyQuery = useProperty(needsStoredProperty ? propertyId : null);
  const mediaQuery = usePropertyMedia(propertyQuery.data?.id);

  if (initialDraft) return { status: 'ready', data: initialDraft };
  if (deviceDraft) setInitialDraft(deviceDraft);
  else if (!propertyQuery.data) return propertyQuery;
  else if (!mediaQuery.data) return mediaQuery;
  else setInitialDraft(createDraftFromProperty(propertyQuery.data, mediaQuery.data));
  return { status: 'loading' };
}
