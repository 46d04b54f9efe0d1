import type { Role } from '@portal/domain/auth';
import { getFileTooLargeMessage } from '@portal/domain/files';
import { LIMITS } from '@portal/domain/limits';
import { defineStrings } from '@portal/domain/strings';
import { cleanLine } from '@portal/domain/text';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { createError } from '../../errors';
import { findRequestViewer } from '../../http/request-context';
import { requireViewer } from '../../trpc';
import type { Viewer } from '../auth/sessions';

const t = defineStrings('upload', {
  incomplete: 'The file did not arrive whole. Try again',
  empty: 'This file is empty. Choose another one',
});

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export interface Upload {
  viewer: Viewer;
  name: string;
  content: Buffer;
}

async function readFilePart(
  request: FastifyRequest,
): Promise<{ part: MultipartFile; content: Buffer } | undefined> {
  const part = await request.file({ throwFileSizeLimit: false });
  return part && { part, content: await part.toBuffer() };
}

/** Reads the one file of a multipart request, after checking the role, the rate and the size. */
export async function receiveUpload(
  ctx: Context,
  request: FastifyRequest,
  role: Role,
): Promise<Upload> {
  const viewer = requireViewer(await findRequestViewer(ctx, request), role);
  if (Number(request.headers['content-length']) > LIMITS.fileBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createError('PAYLOAD_TOO_LARGE', getFileTooLargeMessage());
  }
  await ctx.rateLimiter.consume('uploads', viewer.userId);

  const file = await readFilePart(request).catch(() => undefined);
  if (!file) throw createError('BAD_REQUEST', t('incomplete'));
  if (file.part.file.truncated) throw createError('PAYLOAD_TOO_LARGE', getFileTooLargeMessage());
  if (file.content.length === 0) throw createError('BAD_REQUEST', t('empty'));
  const { name = file.part.filename } = request.query as { name?: string | string[] };
  return {
    viewer,
    content: file.content,
    name: cleanLine(String(name).slice(-LIMITS.lineLength)) || 'file',
  };
}
