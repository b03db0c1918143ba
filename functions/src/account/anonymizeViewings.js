import { anonymizePropertySummary, getAnonymousQuestionText } from '../../domain/account.js';
import { DELETED_PERSON_SUMMARY, DELETED_USER_NAME } from '../../domain/users.js';
import { deleteCallDocuments } from '../call/sessions.js';
import { getRecord, listRecords } from '../core/documents.js';
import { getViewingReference } from '../viewings/documents.js';
import { processInBatches, queryNamedViewings } from './queries.js';

function getHostChanges({ property, questions = [] }) {
  return {
    host: DELETED_PERSON_SUMMARY,
    property: anonymizePropertySummary(property),
    listingPhotos: [],
    questions: questions.map((question) => ({
      ...question,
      text: getAnonymousQuestionText(question),
      options: question.options && [],
    })),
  };
}

async function anonymizeViewing(context, { id, hostId }, userId) {
  if (hostId === userId) await deleteCallDocuments(context, id);

  const reference = getViewingReference(context, id);
  await context.firestore.runTransaction(async (transaction) => {
    const viewing = await getRecord(reference, transaction);
    if (!viewing) return;
    const participants = {
      ...viewing.participants,
      [userId]: { firstName: DELETED_USER_NAME, isDeleted: true },
    };
    if (Object.values(participants).every((participant) => participant.isDeleted)) {
      transaction.delete(reference);
      return;
    }
    transaction.update(reference, {
      participants,
      ...(hostId === userId && getHostChanges(viewing)),
    });
  });
}

/** Removes the user from each viewing's history. A viewing that nobody is left in is deleted. */
export async function anonymizeViewings(context, userId) {
  const viewings = await listRecords(queryNamedViewings(context, userId).select('hostId'));
  await processInBatches(viewings, (viewing) => anonymizeViewing(context, viewing, userId));
}
