import type { CvProfile } from '@portal/domain/cv';
import type { Context } from '../../context';

/** Returns the profile fields that already have a value, which an import must not replace. */
export async function getFilledProfileFields(
  ctx: Context,
  seekerId: string,
): Promise<Partial<CvProfile>> {
  const profile = await ctx.db
    .selectFrom('seekerProfiles')
    .select(['fullName', 'headline', 'phone', 'state', 'city', 'disciplines', 'yearsExperience'])
    .where('userId', '=', seekerId)
    .executeTakeFirstOrThrow();
  const { state, city } = profile;
  return {
    ...Object.fromEntries(
      Object.entries(profile).filter(([, value]) => String(value ?? '') !== ''),
    ),
    // The CV's city may be in another state, so the two fields are kept or filled together.
    ...((state !== null || city !== '') && { state, city }),
  };
}
