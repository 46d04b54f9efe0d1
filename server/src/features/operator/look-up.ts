import { getCompanySearchText } from '@portal/domain/company-name';
import { PAGE_SIZE } from '@portal/domain/limits';
import { sql } from 'kysely';
import type { Context } from '../../context';

/** Finds accounts and companies by part of an address or a name, recently deleted companies included. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function findAccounts(ctx: Context, text: string) {
  const lowerCaseText = text.toLowerCase();
  return ctx.db
    .selectFrom('users')
    .leftJoin('seekerProfiles', 'seekerProfiles.userId', 'users.id')
    .fullJoin('companies', 'companies.ownerUserId', 'users.id')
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
    .where(
      sql<boolean>`strpos(users.email, ${lowerCaseText}) > 0
        or strpos(lower(full_name), ${lowerCaseText}) > 0
        or strpos(coalesce(deleted_companies.search_text, companies.search_text), ${getCompanySearchText(text) || null}) > 0`,
    )
    .orderBy(sql`users.email = ${lowerCaseText} desc nulls last`)
    .orderBy('users.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
}
