import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { loadCaller } from './caller.js';
import { consumeRateLimit } from './rateLimit.js';

/** Authenticates, validates and rate-limits one call, then executes `definition`. */
export async function runCallable({ context, name, definition, token, data }) {
  const caller = definition.access === 'anyone' && !token ? null : await loadCaller(context, token);
  if (definition.access === 'verified' && !caller.isEmailVerified) {
    throw new AppError('email-unverified', `${name} requires a verified e-mail address`);
  }

  const result = definition.inputSchema.safeParse(data);
  if (!result.success) throw new AppError('invalid-argument', z.prettifyError(result.error));

  if (definition.rateLimit) {
    await consumeRateLimit(context, { userId: caller.userId, name, ...definition.rateLimit });
  }
  return definition.execute({ context, caller, input: result.data });
}
