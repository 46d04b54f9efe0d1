import { randomBytes } from 'node:crypto';
import type { Role } from '@portal/domain/auth';
import { tokenSchema } from '@portal/domain/fields';
import { getFilePath, getUploadPath, type FileKind } from '@portal/domain/files';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { createNotFoundError } from '../../errors';
import { setDownloadHeaders } from '../../http/download';
import { findRequestViewer } from '../../http/request-context';
import { requireViewer } from '../../trpc';
import type { Viewer } from '../auth/sessions';
import { deleteFileTask } from './cleanup';
import { receiveUpload, type Upload } from './upload';

/** Who may upload and read one kind of file, and what its content must be. */
export interface FilePolicy {
  kind: FileKind;
  uploaderRole: Role;
  /** Validates an upload by its content and returns the bytes to store. */
  prepareContent: (content: Buffer) => Promise<{ content: Buffer; contentType: string }>;
  /** Decides for users other than the uploader, who can always read the file. */
  canRead: 'public' | ((ctx: Context, viewer: Viewer, key: string) => Promise<boolean> | boolean);
}

export async function storeUpload(
  ctx: Context,
  policy: FilePolicy,
  upload: Upload,
): Promise<{ key: string; name: string }> {
  const { content, contentType } = await policy.prepareContent(upload.content);
  const file = { key: randomBytes(10).toString('hex'), name: upload.name };
  // The row is written first, so that the orphan cleanup finds a file left by a crash.
  await ctx.db
    .insertInto('files')
    .values({
      ...file,
      contentType,
      kind: policy.kind,
      ownerUserId: upload.viewer.userId,
      createdAt: ctx.clock.now(),
    })
    .execute();
  try {
    await ctx.fileStore.put(file.key, content, { contentType });
  } catch (error) {
    // A partial file would keep a full disk full.
    await deleteFileTask.run(ctx, file.key);
    throw error;
  }
  return file;
}

export function registerFileRoutes(app: FastifyInstance, ctx: Context, policy: FilePolicy): void {
  const { kind, canRead } = policy;

  app.post(getUploadPath(kind), async (request) =>
    storeUpload(ctx, policy, await receiveUpload(ctx, request, policy.uploaderRole)),
  );

  app.get<{ Params: { key: string } }>(getFilePath(kind, ':key'), async (request, reply) => {
    const { key } = request.params;
    if (!tokenSchema.isValidSync(key)) throw createNotFoundError('file');
    const file = await ctx.db
      .selectFrom('files')
      .select(['ownerUserId', 'name', 'contentType'])
      .where((eb) => eb.and({ key, kind }))
      .where('ownerUserId', 'is not', null)
      .executeTakeFirstOrThrow(() => createNotFoundError('file'));

    if (canRead === 'public') {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    } else {
      const viewer = requireViewer(await findRequestViewer(ctx, request));
      const isAllowed = file.ownerUserId === viewer.userId || (await canRead(ctx, viewer, key));
      if (!isAllowed) throw createNotFoundError('file');
      setDownloadHeaders(
        reply,
        file.name.replace(/\.\w+$/, ''),
        file.contentType.replace(/^.*\//, ''),
      );
    }
    return reply.type(file.contentType).send(await ctx.fileStore.getStream(key));
  });
}
