import { createCommentService } from './comments.js';
import { createResponseService } from './responses.js';

export function createNoteServices(dependencies) {
  return {
    comments: createCommentService(dependencies),
    responses: createResponseService(dependencies),
  };
}
