import { isDeepStrictEqual } from 'node:util';
import {
  createIntegerSchema,
  idInputSchema,
  idSchema,
  pageInputSchema,
  tokenSchema,
} from '@portal/domain/fields';
import { EMPTY_RESUME, getResumeGaps, resumeSchema } from '@portal/domain/resumes';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction } from '../../context';
import { rowCount } from '../../db/count';
import { fetchPageById } from '../../db/paging';
import { createRouter, seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { createFromCvProcedure } from '../cv/create-from-cv';
import { publishSeekerChange } from '../profiles/changes';
import { addTitleSuffix, createResume, getOwnResume, lockResumes, updateResume } from './save';

const t = defineStrings('resumesRouter', {
  copySuffix: '(copy)',
  conflictSuffix: '(other version)',
});

const updateSchema = resumeSchema.shape({
  id: idSchema,
  /** The version that the edit started from. Omit it to overwrite. */
  baseVersion: createIntegerSchema(1, 2_000_000_000),
  editorId: tokenSchema,
});

export const resumesRouter = createRouter({
  list: seekerProcedure.input(validateInput(pageInputSchema)).query(async ({ ctx, input }) => {
    const query = ctx.db
      .selectFrom('resumes')
      .innerJoin('seekerProfiles', 'seekerProfiles.userId', 'resumes.seekerId')
      .selectAll('resumes')
      .select('defaultResumeId')
      .where('seekerId', '=', ctx.viewer.userId);
    const page = await fetchPageById(query, 'resumes.id', input.cursor);
    const items = page.items.map((resume) => ({
      id: resume.id,
      title: resume.title,
      updatedAt: resume.updatedAt,
      isComplete: resume.isComplete,
      isDefault: resume.id === resume.defaultResumeId,
      gaps: getResumeGaps(resume).map((gap) => gap.message),
    }));
    const { totalCount } = await query
      .clearSelect()
      .select(rowCount.as('totalCount'))
      .executeTakeFirstOrThrow();
    return { ...page, items, totalCount };
  }),

  get: seekerProcedure
    .input(validateInput(idInputSchema))
    .query(({ ctx, input }) => getOwnResume(ctx, input.id)),

  create: seekerProcedure
    .input(validateInput(resumeSchema.shape({ requestId: tokenSchema })))
    .mutation(({ ctx, input: { requestId, ...fields } }) =>
      runInTransaction(ctx, (ctx) => createResume(ctx, { ...EMPTY_RESUME, ...fields }, requestId)),
    ),

  createFromCv: createFromCvProcedure,

  /**
   * Omitted fields keep their values. If another editor has saved since `baseVersion`, the edit is
   * stored as a new resume, and the result has that resume's id.
   */
  update: seekerProcedure
    .input(validateInput(updateSchema))
    .mutation(({ ctx, input: { id, baseVersion, editorId, ...fields } }) =>
      runInTransaction(ctx, async (ctx) => {
        await lockResumes(ctx);
        const current = await getOwnResume(ctx, id);
        const edited = { ...current, ...fields };
        if (isDeepStrictEqual(edited, current)) return current;
        const hasConflict =
          baseVersion && baseVersion !== current.version && editorId !== current.editorId;
        return hasConflict
          ? createResume(
              ctx,
              addTitleSuffix(edited, t('conflictSuffix')),
              editorId && `${editorId}:${id}:${baseVersion}`,
            )
          : updateResume(ctx, edited, editorId ?? null);
      }),
    ),

  duplicate: seekerProcedure
    .input(validateInput(idInputSchema.shape({ requestId: tokenSchema })))
    .mutation(({ ctx, input }) =>
      runInTransaction(ctx, async (ctx) => {
        const original = await getOwnResume(ctx, input.id);
        return createResume(ctx, addTitleSuffix(original, t('copySuffix')), input.requestId);
      }),
    ),

  setDefault: seekerProcedure.input(validateInput(idInputSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      await lockResumes(ctx);
      const { id, seekerId } = await getOwnResume(ctx, input.id);
      await ctx.db
        .updateTable('seekerProfiles')
        .set({ defaultResumeId: id })
        .where('userId', '=', seekerId)
        .execute();
      await publishSeekerChange(ctx, seekerId, ['resumes.list']);
    }),
  ),

  delete: seekerProcedure.input(validateInput(idInputSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      await lockResumes(ctx);
      const { id, seekerId } = await getOwnResume(ctx, input.id);
      await ctx.db.deleteFrom('resumes').where('id', '=', id).execute();
      await publishSeekerChange(ctx, seekerId, ['resumes.list']);
    }),
  ),
});
