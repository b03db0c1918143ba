import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { getPropertyPrefix } from '../../domain/storageKeys.js';
import { defineCallable } from '../core/definitions.js';
import { deleteDocuments, getRecord } from '../core/documents.js';
import { removeStoredFiles } from '../media/storedFiles.js';
import { cancelPropertyViewings } from '../viewings/propertyViewings.js';

const WITHDRAWN_FIELDS = { status: 'archived', coverMediaId: null, coverKey: null, photoCount: 0 };

/**
 * Deletes a property with its media, files, questionnaire and access, and cancels its scheduled
 * viewings. Past viewings, reports and threads hold their own copies and stay.
 */
export const deleteProperty = defineCallable({
  inputSchema: z.strictObject({ propertyId: idSchema }),

  async execute({ context, caller, input: { propertyId } }) {
    const { firestore } = context;
    const reference = firestore.doc(`properties/${propertyId}`);
    const property = await getRecord(reference);
    // The retry of a call whose response was lost.
    if (!property) return;
    if (property.ownerId !== caller.userId) {
      throw new AppError('permission-denied', `User ${caller.userId} does not own ${propertyId}`);
    }

    // Throws during a live viewing, and otherwise also deletes the tenants' access.
    await cancelPropertyViewings(context, propertyId);
    // The property goes last. If a step fails, it stays as an archived one to delete again.
    await reference.update(WITHDRAWN_FIELDS);
    await Promise.all([
      deleteDocuments(firestore.collection('media').where('propertyId', '==', propertyId)),
      firestore.doc(`questionnaires/${propertyId}`).delete(),
      removeStoredFiles(context, getPropertyPrefix({ ownerId: caller.userId, propertyId })),
    ]);
    await reference.delete();
  },
});
