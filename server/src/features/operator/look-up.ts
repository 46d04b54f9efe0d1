import { getCompanySearchText } from '@portal/domain/company-name';
import { PAGE_SIZE } from '@portal/domain/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';

/** A LIKE pattern, which a trigram index can serve. Empty text matches nothing. */
function formatSubstringPattern(text: string): string | null {
  return text ? `%${text.replace(/[\\%_]/g, '\\$&')}%` : null;
}

/** Selects the user and the company of each match. A deleted company has no user. */
function buildMatches(text: string): RawBuilder<{ userId: string; companyId: string }> {
  const pattern = formatSubstringPattern(text.toLowerCase());
  const companyPattern = formatSubstringPattern(getCompanySearchText(text));
  return sql`(
    select user_id, companies.id as company_id from (
      select id as user_id from users where email like ${pattern}
      union all
      select user_id from seeker_profiles where lower(full_name) like ${pattern}
    ) as matching_users left join companies on owner_user_id = user_id
    union
    select owner_user_id, id from companies left join deleted_companies on company_id = id
    where coalesce(deleted_companies.search_text, companies.search_text) like ${companyPattern})`;
}

/** Finds accounts and companies by part of an address or a name, recently deleted companies included. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function findAccounts(ctx: Context, text: string) {
  return ctx.db
    .selectFrom(buildMatches(text).as('matches'))
    .leftJoin('users', 'users.id', 'matches.userId')
    .leftJoin('seekerProfiles', 'seekerProfiles.userId', 'users.id')
    .leftJoin('companies', 'companies.id', 'matches.companyId')
    .leftJoin('deletedCompanies', 'deletedCompanies.companyId', 'companies.id')
    .leftJoin('verificationRequests', 'verificationRequests.companyId', 'companies.id')
    .select([
      'users.id as userId',
      'users.email',
      'users.role',
      'users.createdAt',
      'users.suspensionReason',
      'companies.id as companyId',
      'companies.moderation',
      'companies.isVerified',
      'verificationRequests.id as verificationRequestId',
      sql<string>`coalesce(deleted_companies.name, companies.name, full_name, '')`.as('name'),
    ])
    .orderBy(sql`users.email = ${text.toLowerCase()} desc nulls last`)
    .orderBy('users.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
}
