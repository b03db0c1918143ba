/**
 * @typedef {object} Context Dependencies that an entry point hands to every handler.
 * @property {import('firebase-admin/firestore').Firestore} firestore
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {object} objectStore See `src/media/s3ObjectStore.js`.
 * @property {import('nodemailer').Transporter} mailTransport
 * @property {object} config See `src/core/config.js`.
 * @property {() => number} getNow Epoch milliseconds.
 */

/**
 * @param {object} definition
 * @param {import('zod').ZodType} definition.inputSchema Bounds every string and array.
 * @param {'anyone'|'signedIn'|'verified'} [definition.access] Defaults to `signedIn`.
 * @param {{maxCount: number, windowMs: number}} [definition.rateLimit] Calls per signed-in user.
 * @param {object} [definition.runtimeOptions] Cloud Functions options, such as `memory`.
 * @param {(call: {context: Context, caller: object|null, input: object}) => Promise<*>} definition.execute
 */
export function defineCallable(definition) {
  return { kind: 'callable', access: 'signedIn', ...definition };
}

/**
 * @param {object} definition
 * @param {(call: {context: Context, request: object, response: object}) => Promise<void>} definition.execute
 */
export function defineEndpoint(definition) {
  return { kind: 'endpoint', ...definition };
}

/**
 * @param {object} definition
 * @param {string} definition.document Path pattern, such as `reports/{reportId}`.
 * @param {'created'|'updated'|'written'|'deleted'} definition.event
 * @param {(call: {context: Context, before: object|null, after: object|null, params: object}) => Promise<void>} definition.execute
 */
export function defineTrigger(definition) {
  return { kind: 'trigger', ...definition };
}
