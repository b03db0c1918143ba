import { createCommentService } from './comments.js';
import { createResponseService } from './responses.js';
import { createScreenshotService } from './screenshots.js';

export function createNoteServices(dependencies) {
  return {
    comments: createCommentService(dependencies),
    responses: createResponseService(dependencies),
    screenshots: createScreenshotService(dependencies),
  };
}
