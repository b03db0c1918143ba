import { doc, getDocsFromServer, serverTimestamp } from 'firebase/firestore';
import { planSave } from '../../../functions/domain/propertySaves.js';
import { toRecord } from '../../../functions/domain/records.js';
import { createMediaQuery } from './properties.js';

/**
 * Writes the property and all its media documents atomically, and resolves to the property's
 * fields. Every local file of `draft` must have a result in `uploads`.
 */
export function commitDraft({ firestore, commitWrites, userId }, draft, uploads) {
  const propertyReference = doc(firestore, 'properties', draft.propertyId);

  return commitWrites(async (transaction) => {
    const storedProperty = toRecord(await transaction.get(propertyReference));
    // A transaction cannot query, but every save updates the property, which it has read.
    const mediaSnapshot =
      storedProperty && (await getDocsFromServer(createMediaQuery(firestore, draft.propertyId)));
    const { propertyFields, mediaRecords, deletedMediaIds } = planSave({
      draft,
      ownerId: userId,
      storedProperty,
      storedMedia: mediaSnapshot?.docs.map(toRecord) ?? [],
      uploads,
    });

    const fields = { ...propertyFields, updatedAt: serverTimestamp() };
    if (storedProperty) transaction.update(propertyReference, fields);
    else transaction.set(propertyReference, { ...fields, createdAt: serverTimestamp() });
    for (const { id, ...mediaFields } of mediaRecords) {
      transaction.set(doc(firestore, 'media', id), mediaFields);
    }
    for (const mediaId of deletedMediaIds) transaction.delete(doc(firestore, 'media', mediaId));
    return propertyFields;
  });
}
