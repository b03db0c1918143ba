import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { storageKeySchema } from '../../domain/storageKeys.js';
import { defineCallable } from '../core/definitions.js';
import { removeUnreferencedFile } from './unreferencedFiles.js';
import { assertOwnsUpload } from './writeAccess.js';

/** Removes one of the caller's uploads. Succeeds when the file never arrived or is already gone. */
export const removeMedia = defineCallable({
  inputSchema: z.strictObject({ storageKey: storageKeySchema }),

  async execute({ context, caller, input: { storageKey } }) {
    assertOwnsUpload(caller, storageKey);
    if (!(await removeUnreferencedFile(context, storageKey))) {
      throw new AppError('file-in-use', `A document references ${storageKey}`);
    }
  },
});
