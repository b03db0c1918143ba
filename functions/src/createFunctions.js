import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { AppError } from '../domain/errors.js';
import { toRecord } from '../domain/records.js';
import { toHttpsError } from './core/httpsErrors.js';
import { runCallable } from './core/runCallable.js';
import { functionDefinitions, sweepTasks } from './registry.js';
import { runSweep } from './sweep.js';

const SWEEP_OPTIONS = { schedule: 'every 1 minutes', memory: '1GiB', timeoutSeconds: 540 };

const TRIGGER_FACTORIES = {
  created: onDocumentCreated,
  updated: onDocumentUpdated,
  written: onDocumentWritten,
  deleted: onDocumentDeleted,
};

function createCallable({ name, definition, options, getContext }) {
  return onCall(options, async ({ auth, data }) => {
    try {
      return await runCallable({
        context: getContext(),
        name,
        definition,
        token: auth?.token,
        data,
      });
    } catch (error) {
      throw error instanceof AppError ? toHttpsError(error) : error;
    }
  });
}

function createEndpoint({ definition, options, getContext }) {
  return onRequest(options, async (request, response) => {
    try {
      await definition.execute({ context: getContext(), request, response });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const httpsError = toHttpsError(error);
      response.status(httpsError.httpErrorCode.status).json({ error: httpsError.toJSON() });
    }
  });
}

function getChangedRecords(event, data) {
  if (event === 'created') return { before: null, after: toRecord(data) };
  if (event === 'deleted') return { before: toRecord(data), after: null };
  return { before: toRecord(data.before), after: toRecord(data.after) };
}

function createTrigger({ definition, options, getContext }) {
  const { document, event, execute } = definition;
  return TRIGGER_FACTORIES[event]({ ...options, document }, ({ data, params }) =>
    execute({ context: getContext(), params, ...getChangedRecords(event, data) }),
  );
}

const FUNCTION_FACTORIES = {
  callable: createCallable,
  endpoint: createEndpoint,
  trigger: createTrigger,
};

/**
 * Builds the Cloud Functions of the app.
 * @param {() => import('./core/definitions.js').Context} getContext Called on each invocation,
 *   because secrets are not readable while the deploy tool loads this module.
 * @param {object} [sharedOptions] Cloud Functions options for every function, such as `secrets`.
 */
export function createFunctions(getContext, sharedOptions = {}) {
  const functions = Object.entries(functionDefinitions).map(([name, definition]) => {
    const options = { ...sharedOptions, ...definition.runtimeOptions };
    return [name, FUNCTION_FACTORIES[definition.kind]({ name, definition, options, getContext })];
  });
  return {
    ...Object.fromEntries(functions),
    sweep: onSchedule({ ...sharedOptions, ...SWEEP_OPTIONS }, () =>
      runSweep(getContext(), sweepTasks),
    ),
  };
}
