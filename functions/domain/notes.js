import { HOUR_MS, SECOND_MS } from './time.js';
import { DELETED_USER_NAME } from './users.js';

export const COMMENT_MAX_LENGTH = 500;
export const FEEDBACK_NOTE_MAX_LENGTH = 300;
export const MIN_RATING = 1;
export const MAX_RATING = 5;
export const THUMBS_UP_RATING = 4;
export const THUMBS_DOWN_RATING = 2;
export const MAX_VIDEO_OFFSET_SEC = 3 * 60 * 60;
export const ANSWER_EDIT_WINDOW_MS = 24 * HOUR_MS;

export const COMMENT_CATEGORY_LABELS = {
  condition: 'Condition',
  space: 'Space',
  light: 'Light',
  noise: 'Noise',
  amenities: 'Amenities',
  other: 'Other',
};

export const COMMENT_CATEGORIES = Object.keys(COMMENT_CATEGORY_LABELS);

export const SENTIMENT_LABELS = { positive: 'Positive', neutral: 'Neutral', concern: 'Concern' };

export const SENTIMENTS = Object.keys(SENTIMENT_LABELS);

export function getAnswerId({ viewingId, tenantId, questionId }) {
  return `${viewingId}_${tenantId}_${questionId}`;
}

export function getFeedbackId({ viewingId, tenantId }) {
  return `${viewingId}_${tenantId}`;
}

/** Seconds since `viewing.startedAt`, clamped because `now` may come from a wrong device clock. */
export function getVideoOffsetSec(viewing, now) {
  const offsetSec = Math.floor((now - (viewing.startedAt ?? now)) / SECOND_MS);
  return Math.min(Math.max(offsetSec, 0), MAX_VIDEO_OFFSET_SEC);
}

export function canEditAnswers(viewing, now) {
  if (viewing.status === 'live') return true;
  return viewing.status === 'ended' && now < viewing.endedAt + ANSWER_EDIT_WINDOW_MS;
}

/** `{ displayName, isDeleted }` of a comment's author. Tenants know each other by first name. */
export function getCommentAuthor(viewing, authorId) {
  const participant = viewing.participants?.[authorId];
  if (!participant) return { displayName: 'Former guest', isDeleted: true };
  const displayName = participant.isDeleted ? DELETED_USER_NAME : participant.firstName;
  return { displayName, isDeleted: participant.isDeleted };
}
