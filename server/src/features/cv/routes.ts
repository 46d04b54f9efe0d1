import type { CvDraft } from '@portal/domain/cv';
import { CV_IMPORT_PATH, getCvExportPath, type CvExportSource } from '@portal/domain/cv-paths';
import { idSchema } from '@portal/domain/fields';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { createError, createNotFoundError } from '../../errors';
import { setDownloadHeaders } from '../../http/download';
import { findRequestViewer } from '../../http/request-context';
import { requireViewer } from '../../trpc';
import { receiveUpload } from '../files/upload';
import { buildCvDraft } from './draft/build-draft';
import { renderResumePdf } from './export/render-pdf';
import { RESUME_LOADERS } from './export/sources';
import { createExtractionQueue } from './extraction-queue';
import { getFilledProfileFields } from './profile';
import { CV_REFUSALS } from './refusals';

/** Returns a draft for review. Neither the file nor the draft is stored. */
function registerImportRoute(app: FastifyInstance, ctx: Context): void {
  const extractCv = createExtractionQueue(ctx.logger);
  app.post(CV_IMPORT_PATH, async (request): Promise<CvDraft> => {
    const { viewer, content } = await receiveUpload(ctx, request, 'seeker');
    const result = await extractCv(content);
    if ('refusal' in result)
      throw createError('UNPROCESSABLE_CONTENT', CV_REFUSALS.getLabel(result.refusal));

    const { cv, isSummaryDrafted } = buildCvDraft(ctx, result.cv);
    const filledFields = await getFilledProfileFields(ctx, viewer.userId);
    return {
      cv: { ...cv, ...filledFields },
      isSummaryDrafted,
      keptFields: Object.keys(filledFields),
    };
  });
}

function registerExportRoute(app: FastifyInstance, ctx: Context, source: CvExportSource): void {
  app.get<{ Params: { id: string } }>(getCvExportPath(source, ':id'), async (request, reply) => {
    const viewer = requireViewer(await findRequestViewer(ctx, request));
    const { id } = request.params;
    if (!idSchema.isValidSync(id)) throw createNotFoundError(source);
    await ctx.rateLimiter.consume('exports', viewer.userId);

    const resume = await RESUME_LOADERS[source]({ ...ctx, viewer }, id);
    setDownloadHeaders(reply, `${resume.fullName} CV`, 'pdf');
    return reply.type('application/pdf').send(await renderResumePdf(resume));
  });
}

export function registerCvRoutes(app: FastifyInstance, ctx: Context): void {
  registerImportRoute(app, ctx);
  for (const source of ['resume', 'application', 'candidate'] as const)
    registerExportRoute(app, ctx, source);
}
