export function suspendUser(server, user) {
  return server.db
    .updateTable('users')
    .set({ suspensionReason: 'Abuse' })
    .where('id', '=', user.id)
    .execute();
}

export function setCompanyVerified(server, employer, isVerified = true) {
  return server.db
    .updateTable('companies')
    .set({ isVerified })
    .where('id', '=', employer.companyId)
    .execute();
}

/** Counts `actionCount` actions against a rate limit without performing them. */
export async function consumeRateLimit(server, name, subject, actionCount) {
  for (let index = 0; index < actionCount; index++)
    await server.context.rateLimiter.consume(name, subject);
}
