import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { detectFormat } from '../../domain/fileFormats.js';
import { JPEG_MIME_TYPE, PDF_MIME_TYPE } from '../../domain/media.js';
import { SECOND_MS } from '../../domain/time.js';
import { defineEndpoint } from '../core/definitions.js';
import { isSignatureValid } from './signedUrls.js';
import { throwStoreUnavailable } from './storedFiles.js';

const querySchema = z.object({
  key: z.string().max(600),
  expiresAt: z.coerce.number().int(),
  signature: z.string().max(64),
});

/** Serves the file that a signed URL names. The signature is the only credential. */
export const getMedia = defineEndpoint({
  runtimeOptions: { memory: '1GiB', concurrency: 20 },

  async execute({ context, request, response }) {
    const { success: isWellFormed, data: query } = querySchema.safeParse(request.query);
    if (!isWellFormed || !isSignatureValid(context, { ...query, objectKey: query.key })) {
      throw new AppError('permission-denied', 'The URL is invalid or has expired');
    }

    const bytes = await context.objectStore.get(query.key).catch(throwStoreUnavailable);
    if (!bytes) throw new AppError('not-found', `No file is stored at ${query.key}`);

    const maxAgeSec = Math.floor((query.expiresAt - context.getNow()) / SECOND_MS);
    // One buffered response: a streamed one is limited to 10 MB, which a floorplan can exceed.
    response
      .set({
        'Content-Type': detectFormat(bytes) === 'pdf' ? PDF_MIME_TYPE : JPEG_MIME_TYPE,
        'Cache-Control': `private, max-age=${maxAgeSec}, immutable`,
        'X-Content-Type-Options': 'nosniff',
      })
      .send(bytes);
  },
});
