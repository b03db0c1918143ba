import { AppError } from '../../../functions/domain/errors.js';

const NETWORK_ERROR_CODES = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/unavailable',
];

/** Maps a Firebase SDK error to an AppError. Every loss of connection gets the code `network`. */
export function toAppError(error) {
  if (error instanceof AppError) return error;
  if (error.details?.code) return new AppError(error.details.code, error.message, error.details);
  if (NETWORK_ERROR_CODES.includes(error.code)) return new AppError('network', error.message);
  return new AppError(error.code ?? 'unknown', error.message);
}

/** For `promise.catch(throwAppError)`. */
export function throwAppError(error) {
  throw toAppError(error);
}
