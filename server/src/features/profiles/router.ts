import { getProfileCompleteness, profileSchema } from '@portal/domain/profiles';
import type { Selectable } from 'kysely';
import { runInTransaction, type Context } from '../../context';
import type { SeekerProfiles } from '../../db/types';
import { createRouter, seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { publishSeekerChange } from './changes';
import { parsePhoneField } from './phone-field';

async function getProfile(
  ctx: Context,
  userId: string,
): Promise<Selectable<SeekerProfiles> & { completeness: number }> {
  const profile = await ctx.db
    .selectFrom('seekerProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...profile, completeness: getProfileCompleteness(profile) };
}

export const profilesRouter = createRouter({
  mine: seekerProcedure.query(({ ctx }) => getProfile(ctx, ctx.viewer.userId)),

  save: seekerProcedure.input(validateInput(profileSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const { userId } = ctx.viewer;
      const phone = input.phone === undefined ? undefined : parsePhoneField(input.phone);
      await ctx.db
        .updateTable('seekerProfiles')
        .set({ ...input, phone })
        .where('userId', '=', userId)
        .execute();
      await publishSeekerChange(ctx, userId, ['auth.me']);
      return getProfile(ctx, userId);
    }),
  ),
});
