import { doc, getDocFromServer, getDocsFromServer, serverTimestamp } from 'firebase/firestore';
import { planSave } from '../../../functions/domain/propertySaves.js';
import { toRecord } from '../../../functions/domain/records.js';
import { throwAppError } from '../core/errors.js';
import { createMediaQuery } from './properties.js';

/**
 * Writes the property and all its media documents atomically, and resolves to the property's
 * fields. Every local file of `draft` must have a result in `uploads`.
 */
export async function commitDraft({ firestore, commitWrites, userId }, draft, uploads) {
  const propertyReference = doc(firestore, 'properties', draft.propertyId);

  const savedFields = await commitWrites(async (transaction) => {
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

  // A transaction bypasses the listeners. This read returns once they have caught up, so that no
  // screen shows the old property, or none, between the end of the draft and the next snapshot.
  await getDocFromServer(propertyReference).catch(throwAppError);
  return savedFields;
}
