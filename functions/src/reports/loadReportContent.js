import { AppError } from '../../domain/errors.js';
import { countSentiments, getAverageRating } from '../../domain/reports.js';
import { getRecord, listRecords } from '../core/documents.js';

/**
 * @typedef {object} ReportContent Everything that one PDF prints, except image files.
 * @property {object} property The PropertySummary as it was when the viewing went live.
 * @property {string} tenantName
 * @property {string} hostName
 * @property {boolean} isHostDeleted
 * @property {boolean} isTenantRemoved The tenant joined, then declined or was revoked.
 * @property {number} viewedAt
 * @property {number} generatedAt
 * @property {string} timeZone
 * @property {number|null} rating
 * @property {string|null} ratingNote
 * @property {number|null} avgRating Over the tenant's `ratingCount` ratings of this property.
 * @property {number} ratingCount
 * @property {object[]} comments The tenant's, by video time, as are `screenshots`.
 * @property {object[]} screenshots
 * @property {object[]} hostComments
 * @property {object[]} hostScreenshots
 * @property {{storageKey: string, roomTag: string|null}[]} listingPhotos
 * @property {string[]} shownRooms
 * @property {{questionId: string, key: string|null, text: string, type: string, value: string|null}[]} answers
 *   One for each question asked.
 */

function listMatching({ firestore }, collectionName, fields) {
  let query = firestore.collection(collectionName);
  for (const [field, value] of Object.entries(fields)) query = query.where(field, '==', value);
  return listRecords(query);
}

async function listNotes(context, { viewingId }, authorId) {
  const [comments, screenshots] = await Promise.all([
    listMatching(context, 'comments', { viewingId, authorId }),
    listMatching(context, 'screenshots', { viewingId, authorId }),
  ]);
  const compareVideoTimes = (first, second) =>
    first.videoOffsetSec - second.videoOffsetSec || first.createdAt - second.createdAt;
  return {
    comments: comments.sort(compareVideoTimes),
    screenshots: screenshots.sort(compareVideoTimes),
  };
}

function joinAnswers(questions, answers) {
  return questions
    .toSorted((first, second) => first.order - second.order)
    .map(({ id, key, text, type }) => {
      const value = answers.find((answer) => answer.questionId === id)?.value.trim() || null;
      return { questionId: id, key: key ?? null, text, type, value };
    });
}

/** @returns {Promise<ReportContent>} */
export async function loadReportContent(context, report) {
  const { viewingId, tenantId, hostId, propertyId, property, host } = report;
  const [viewing, tenantNotes, hostNotes, answers, propertyFeedback] = await Promise.all([
    getRecord(context.firestore.doc(`viewings/${viewingId}`)),
    listNotes(context, report, tenantId),
    listNotes(context, report, hostId),
    listMatching(context, 'answers', { viewingId, tenantId }),
    listMatching(context, 'feedback', { propertyId, tenantId }),
  ]);
  if (!viewing) throw new AppError('not-found', `Viewing ${viewingId} does not exist`);
  const isTenantRemoved = !viewing.participantIds.includes(tenantId);
  // Account deletion marks the report first and removes the host's documents afterwards.
  const canSeeHostNotes = !host.isDeleted && !isTenantRemoved;
  const feedback = propertyFeedback.find((record) => record.viewingId === viewingId);

  return {
    property: host.isDeleted ? { ...property, coverKey: null } : property,
    tenantName: report.tenant.displayName,
    hostName: host.displayName,
    isHostDeleted: host.isDeleted,
    isTenantRemoved,
    viewedAt: report.viewedAt,
    generatedAt: context.getNow(),
    timeZone: viewing.timeZone,
    rating: feedback?.rating ?? null,
    ratingNote: feedback?.note ?? null,
    avgRating: getAverageRating(propertyFeedback.map(({ rating }) => rating)),
    ratingCount: propertyFeedback.length,
    ...tenantNotes,
    hostComments: canSeeHostNotes ? hostNotes.comments : [],
    hostScreenshots: canSeeHostNotes ? hostNotes.screenshots : [],
    listingPhotos: host.isDeleted ? [] : viewing.listingPhotos,
    shownRooms: viewing.shownRooms,
    answers: joinAnswers(viewing.questions, answers),
  };
}

/** The report document's `summaryJson`. */
export function createSummary({ rating, avgRating, comments, screenshots, answers }) {
  return {
    rating,
    avgRating,
    ...countSentiments(comments),
    screenshotCount: screenshots.length,
    answers,
  };
}
