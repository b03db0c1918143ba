import { runCallable } from '../../functions/src/core/runCallable.js';
import { functionDefinitions } from '../../functions/src/registry.js';

/** Runs a callable in this process, with its checks, on the clock and stores of `context`. */
export function callHandler(context, user, name, input = {}) {
  const token = user && {
    uid: user.userId,
    email: user.email,
    email_verified: user.isEmailVerified,
    auth_time: Math.floor((user.signedInAt ?? context.getNow()) / 1000),
  };
  return runCallable({ context, name, definition: functionDefinitions[name], token, data: input });
}
