import { createReadStream } from 'node:fs';

import { fields } from '@camper/domain/records';
import { errorReplySchema, MAX_PHOTO_BYTES } from '@camper/domain/sync';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import { replies, type Api } from '../../http/api.ts';
import { ApiError } from '../../http/errors.ts';
import { remotePathOf } from '../sync/index.ts';
import { contentTypeOf } from './imageTypes.ts';
import { photoFile, storePhoto } from './photos.ts';

const params = z.object({ photoId: fields.id });
const image = z.custom<unknown>().meta({ type: 'string', format: 'binary' });

export function mediaRoutes(api: Api, context: Context) {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, bytes, done) => done(null, bytes)
  );

  api.put(
    '/media/:photoId',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      config: { access: 'token' },
      schema: {
        operationId: 'uploadPhoto',
        summary: 'Store the JPEG, PNG or WebP image of a live photo record',
        params,
        consumes: ['image/jpeg'],
        body: image,
        response: replies(z.object({ remotePath: z.string() })),
      },
    },
    async ({ caller, params: { photoId }, body }) => {
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      await storePhoto(context, caller, photoId, bytes);
      return { remotePath: remotePathOf(photoId) };
    }
  );

  api.get(
    '/media/:photoId',
    {
      config: { access: 'token' },
      schema: {
        operationId: 'downloadPhoto',
        summary: 'Read the image of a photo record',
        params,
        response: {
          200: { content: { 'image/*': { schema: image } } },
          default: errorReplySchema,
        },
      },
    },
    async ({ caller, params: { photoId } }, reply) => {
      const photo = await photoFile(context, caller, photoId);
      if (!photo.file || !photo.isPresent) {
        throw new ApiError('notFound', 'The photo has not been uploaded.');
      }
      return reply
        .type(contentTypeOf(photo.file))
        .header('content-length', photo.fileSize)
        .send(createReadStream(context.media.pathOf(photo.file)));
    }
  );
}
