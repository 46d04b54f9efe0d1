import { Readable, type Transform } from 'node:stream';
import { getUploadPath } from '@portal/domain/files';
import { getCompanyPagePath, getJobPagePath, getListPagePath } from '@portal/domain/page-paths';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { SitemapIndexStream, SitemapStream, streamToPromise } from 'sitemap';
import type { Context } from '../../context';
import { createNotFoundError } from '../../errors';
import { isJobListed } from '../jobs/queries';

// A file holds the jobs and the companies of one range of ids, and file 0 also holds the lists.
// That is at most 21,255 URLs; the protocol allows 50,000.
const IDS_PER_FILE = 10_000;

interface SitemapEntry {
  path: string;
  updatedAt?: Date;
}

function isInFile(idColumn: string, fileIndex: number | RawBuilder<number>): RawBuilder<boolean> {
  const firstId = sql`${fileIndex}::bigint * ${sql.lit(IDS_PER_FILE)}`;
  return sql`${sql.ref(idColumn)} between ${firstId} and ${firstId} + ${sql.lit(IDS_PER_FILE - 1)}`;
}

async function fetchFileIndexes(ctx: Context): Promise<number[]> {
  const index = sql<number>`index`;
  const { rows } = await sql<{ index: number }>`
    select index::integer from generate_series(0, (
      select coalesce(greatest(max(id), max(company_id)), 0) / ${IDS_PER_FILE} from jobs)) as index
    where index = 0
      or exists (select from jobs where ${isJobListed(ctx)} and ${isInFile('jobs.id', index)})
      or exists (select from jobs where ${isJobListed(ctx)} and ${isInFile('jobs.company_id', index)})
    order by index`.execute(ctx.db);
  return rows.map((row) => row.index);
}

/** Returns the home page, and each state, discipline and pair of them that has a job. */
async function fetchListEntries(ctx: Context): Promise<SitemapEntry[]> {
  const groups = await ctx.db
    .selectFrom('jobs')
    .select(['state', 'discipline'])
    .where(isJobListed(ctx))
    .groupBy(sql`cube (state, discipline)`)
    .having(sql<boolean>`count(*) > 0`)
    .execute();
  const listPaths = groups.map(({ state, discipline }) =>
    getListPagePath({ state: state ?? undefined, discipline: discipline ?? undefined }),
  );
  return ['/', ...listPaths].map((path) => ({ path }));
}

async function fetchEntries(ctx: Context, fileIndex: number): Promise<SitemapEntry[]> {
  const listedJobs = ctx.db.selectFrom('jobs').where(isJobListed(ctx));
  const [listEntries, jobs, companies] = await Promise.all([
    fileIndex === 0 ? fetchListEntries(ctx) : [],
    listedJobs.select(['id', 'title', 'updatedAt']).where(isInFile('jobs.id', fileIndex)).execute(),
    ctx.db
      .selectFrom('companies')
      .select(['id', 'name'])
      .where(isInFile('companies.id', fileIndex))
      .where('id', 'in', listedJobs.select('companyId'))
      .execute(),
  ]);
  return [
    ...listEntries,
    ...jobs.map((job) => ({ path: getJobPagePath(job), updatedAt: job.updatedAt })),
    ...companies.map((company) => ({ path: getCompanyPagePath(company) })),
  ];
}

export function registerSitemapRoutes(app: FastifyInstance, ctx: Context): void {
  const { publicUrl } = ctx.settings;

  async function sendXml(
    reply: FastifyReply,
    serializer: Transform,
    entries: SitemapEntry[],
  ): Promise<FastifyReply> {
    if (entries.length === 0) throw createNotFoundError('sitemap');
    const items = entries.map(({ path, updatedAt }) => ({
      url: publicUrl + path,
      lastmod: updatedAt?.toISOString(),
    }));
    const xml = await streamToPromise(Readable.from(items).pipe(serializer));
    return reply.type('application/xml').header('cache-control', 'no-cache').send(xml);
  }

  app.get('/sitemap.xml', async (_request, reply) => {
    const fileIndexes = await fetchFileIndexes(ctx);
    if (fileIndexes.length === 1)
      return sendXml(reply, new SitemapStream(), await fetchEntries(ctx, 0));
    const files = fileIndexes.map((index) => ({ path: `/sitemap-${index}.xml` }));
    return sendXml(reply, new SitemapIndexStream(), files);
  });

  app.get<{ Params: { index: string } }>('/sitemap-:index(^\\d{1,9}).xml', async (request, reply) =>
    sendXml(reply, new SitemapStream(), await fetchEntries(ctx, Number(request.params.index))),
  );

  app.get('/robots.txt', () =>
    [
      'User-agent: *',
      `Allow: ${getUploadPath('logo')}/`,
      'Disallow: /api/',
      'Disallow: /sign-in',
      `Sitemap: ${publicUrl}/sitemap.xml`,
      '',
    ].join('\n'),
  );
}
