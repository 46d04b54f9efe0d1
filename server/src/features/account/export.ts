import { ACCOUNT_EXPORT_PATH } from '@portal/domain/files';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { setDownloadHeaders } from '../../http/download';
import { findRequestViewer } from '../../http/request-context';
import { requireSession } from '../../trpc';
import { COMPANY_COLUMNS } from '../companies/queries';

type Sections = Record<string, { execute: () => Promise<unknown[]> }>;

function selectAccountData({ db }: Context, userId: string): Sections {
  return {
    account: db.selectFrom('users').selectAll().where('id', '=', userId),
    sentMessages: db
      .selectFrom('messages')
      .select(['conversationId', 'body', 'sentAt'])
      .where('senderUserId', '=', userId)
      .orderBy('id'),
    reports: db
      .selectFrom('reports')
      .select(['target', 'targetId', 'reason', 'details', 'createdAt'])
      .where('reporterUserId', '=', userId),
    checklistTicks: db.selectFrom('prepTicks').selectAll().where('userId', '=', userId),
    mutedNotices: db
      .selectFrom('mutedNotices')
      .select(['category', 'channel'])
      .where('userId', '=', userId),
    files: db
      .selectFrom('files')
      .select(['kind', 'key', 'name', 'createdAt'])
      .where('ownerUserId', '=', userId),
  };
}

function selectSeekerData({ db }: Context, seekerId: string): Sections {
  const applications = db.selectFrom('applications').where('seekerId', '=', seekerId);
  const applicationIds = applications.select('id');
  const companies = db.selectFrom('companies').select('companies.name as companyName');
  return {
    profile: db.selectFrom('seekerProfiles').selectAll().where('userId', '=', seekerId),
    resumes: db.selectFrom('resumes').selectAll().where('seekerId', '=', seekerId),
    applications: applications
      .innerJoin('jobs', 'jobs.id', 'jobId')
      .selectAll('applications')
      .select('jobs.title as jobTitle'),
    applicationEvents: db
      .selectFrom('applicationEvents')
      .selectAll()
      .where('applicationId', 'in', applicationIds),
    interviews: db
      .selectFrom('interviews')
      .selectAll()
      .where('applicationId', 'in', applicationIds),
    favourites: db
      .selectFrom('favourites')
      .select(['jobId', 'createdAt'])
      .where('seekerId', '=', seekerId),
    jobAlerts: db
      .selectFrom('jobAlerts')
      .select(['criteria', 'frequency', 'createdAt'])
      .where('seekerId', '=', seekerId),
    receivedMessages: db
      .selectFrom('messages')
      .select(['conversationId', 'body', 'sentAt'])
      .where('recipientUserId', '=', seekerId)
      .orderBy('id'),
    notices: db
      .selectFrom('notices')
      .select(['title', 'body', 'createdAt'])
      .where('userId', '=', seekerId),
    conversations: companies
      .innerJoin('conversations', 'companyId', 'companies.id')
      .select(['conversations.id', 'applicationId', 'detailsSharedAt'])
      .where('seekerId', '=', seekerId),
    blockedCompanies: companies
      .innerJoin('blocks', 'companyId', 'companies.id')
      .where((eb) => eb.and({ seekerId, blockerRole: 'seeker' })),
    hiddenFrom: companies
      .innerJoin('hiddenCompanies', 'companyId', 'companies.id')
      .where('seekerId', '=', seekerId),
    resumeViews: companies
      .innerJoin('resumeViews', 'companyId', 'companies.id')
      .select('lastViewedAt')
      .where('seekerId', '=', seekerId),
  };
}

/** Holds nothing that a seeker wrote, since a suspended employer may download it too. */
function selectEmployerData({ db }: Context, userId: string, companyId: string | null): Sections {
  return {
    company: db.selectFrom('companies').select(COMPANY_COLUMNS).where('id', '=', companyId),
    verification: db
      .selectFrom('verificationRequests')
      .selectAll()
      .where('companyId', '=', companyId),
    jobs: db.selectFrom('jobs').selectAll().where('companyId', '=', companyId),
    savedSearches: db.selectFrom('savedSearches').selectAll().where('employerUserId', '=', userId),
  };
}

function selectApplicantNotes({ db }: Context, companyId: string): Sections {
  return {
    applicantNotes: db
      .selectFrom('applicantNotes')
      .innerJoin('applications', 'applications.id', 'applicationId')
      .innerJoin('jobs', 'jobs.id', 'jobId')
      .selectAll('applicantNotes')
      .where('companyId', '=', companyId),
  };
}

export function registerAccountExportRoute(app: FastifyInstance, ctx: Context): void {
  app.get(ACCOUNT_EXPORT_PATH, async (request, reply) => {
    const { userId, role, companyId, suspensionReason } = requireSession(
      await findRequestViewer(ctx, request),
    );
    await ctx.rateLimiter.consume('exports', userId);
    const sections = {
      ...selectAccountData(ctx, userId),
      ...(role === 'seeker' && selectSeekerData(ctx, userId)),
      ...(role === 'employer' && selectEmployerData(ctx, userId, companyId)),
      ...(companyId && !suspensionReason && selectApplicantNotes(ctx, companyId)),
    };
    const data: Record<string, unknown[]> = {};
    for (const [name, query] of Object.entries(sections)) data[name] = await query.execute();
    setDownloadHeaders(reply, 'my-data', 'json');
    return reply.type('application/json; charset=utf-8').send(JSON.stringify(data, null, 2));
  });
}
