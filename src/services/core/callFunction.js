import { httpsCallable } from 'firebase/functions';
import { AppError } from '../../../functions/domain/errors.js';
import { throwAppError } from './errors.js';

/** Returns `callFunction(name, input)`, which resolves to the result or rejects with an AppError. */
export function createFunctionCaller({ functions, network }) {
  return async function callFunction(name, input = {}) {
    if (!network.getState().isOnline) {
      throw new AppError('network', `${name} was called while offline`);
    }
    const response = await httpsCallable(functions, name)(input).catch(throwAppError);
    return response.data;
  };
}
