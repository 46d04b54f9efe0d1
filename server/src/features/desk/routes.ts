import { Readable } from 'node:stream';
import { getApplicantsCsvPath } from '@portal/domain/desk';
import { idSchema } from '@portal/domain/fields';
import { getCalendarPath } from '@portal/domain/interviews';
import { defineStrings } from '@portal/domain/strings';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { createNotFoundError } from '../../errors';
import { setDownloadHeaders } from '../../http/download';
import { findRequestViewer } from '../../http/request-context';
import { requireViewer } from '../../trpc';
import { createCalendarEvent } from '../applications/interview-notices';
import { isOwnApplication, selectInterviews } from '../applications/queries';
import { getOwnJob } from '../jobs/queries';
import { generateApplicantsCsv } from './csv';

const t = defineStrings('deskRoutes', {
  csvName: 'Applicants for {{job}}',
  calendarName: 'Interview',
});

type IdRoute = { Params: { id: string } };

export function registerDeskRoutes(app: FastifyInstance, ctx: Context): void {
  app.get<IdRoute>(getApplicantsCsvPath(':id'), async (request, reply) => {
    const { id } = request.params;
    const { userId, companyId } = requireViewer(await findRequestViewer(ctx, request), 'employer');
    if (!companyId || !idSchema.isValidSync(id)) throw createNotFoundError('job');
    const job = await getOwnJob({ ...ctx, companyId }, id);
    await ctx.rateLimiter.consume('exports', userId);
    setDownloadHeaders(reply, t('csvName', { job: job.title }), 'csv');
    return reply
      .type('text/csv; charset=utf-8')
      .send(Readable.from(generateApplicantsCsv(ctx, job), { objectMode: false }));
  });

  app.get<IdRoute>(getCalendarPath(':id'), async (request, reply) => {
    const { id } = request.params;
    const viewer = requireViewer(await findRequestViewer(ctx, request));
    if (!idSchema.isValidSync(id)) throw createNotFoundError('interview');
    const interview = await selectInterviews(ctx)
      .where(isOwnApplication(viewer, id))
      .executeTakeFirstOrThrow(() => createNotFoundError('interview'));
    setDownloadHeaders(reply, t('calendarName'), 'ics');
    return reply
      .type('text/calendar; charset=utf-8; method=PUBLISH')
      .send(createCalendarEvent(ctx, interview));
  });
}
