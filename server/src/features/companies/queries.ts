import { getCompanySearchText } from '@portal/domain/company-name';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { rowCount } from '../../db/count';
import { responseRateColumn } from '../desk/response-rate';
import { isJobListed } from '../jobs/queries';

export const COMPANY_COLUMNS = [
  'id',
  'name',
  'logoKey',
  'industry',
  'sizeBand',
  'state',
  'city',
  'address',
  'website',
  'isVerified',
] as const;

export function matchesCompanyName(text: string): RawBuilder<boolean> {
  return sql`strpos(companies.search_text, ${getCompanySearchText(text)}) > 0`;
}

/** Selects the companies that the public may see. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function selectPublicCompanies(ctx: Context) {
  return ctx.db
    .selectFrom('companies')
    .select(['id', 'name', 'logoKey', 'industry', 'state', 'city', 'isVerified'])
    .select((eb) =>
      eb
        .selectFrom('jobs')
        .select(rowCount.as('count'))
        .whereRef('jobs.companyId', '=', 'companies.id')
        .where(isJobListed(ctx))
        .$asScalar()
        .$notNull()
        .as('openJobCount'),
    )
    .where('isDeleted', '=', false)
    .where((eb) => eb('moderation', 'is', null).or('moderation', '=', 'held'));
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export async function getCompany(ctx: Context, id: string) {
  const company = await selectPublicCompanies(ctx)
    .select(['sizeBand', 'address', 'website', responseRateColumn])
    .where('id', '=', id)
    .executeTakeFirst();
  return company ?? null;
}
