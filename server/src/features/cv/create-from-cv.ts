import { cvProfileSchema, cvSchema } from '@portal/domain/cv';
import { tokenSchema } from '@portal/domain/fields';
import { EMPTY_RESUME } from '@portal/domain/resumes';
import { runInTransaction } from '../../context';
import { seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';
import { parsePhoneField } from '../profiles/phone-field';
import { createResume, lockResumes } from '../resumes/save';
import { getFilledProfileFields } from './profile';

/** Saves a reviewed import: a new resume, and the profile fields that are still empty. */
export const createFromCvProcedure = seekerProcedure
  .input(validateInput(cvSchema.shape({ requestId: tokenSchema })))
  .mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const { userId } = ctx.viewer;
      await lockResumes(ctx);
      const profile = {
        ...cvProfileSchema.cast(input, { stripUnknown: true }),
        phone: parsePhoneField(input.phone ?? null),
        ...(await getFilledProfileFields(ctx, userId)),
      };
      await ctx.db
        .updateTable('seekerProfiles')
        .set(profile)
        .where('userId', '=', userId)
        .execute();
      await invalidateForUsers(ctx, [userId], ['auth.me']);
      const { id } = await createResume(ctx, { ...EMPTY_RESUME, ...input }, input.requestId);
      return { id, fullName: profile.fullName };
    }),
  );
