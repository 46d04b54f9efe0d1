import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Task } from '../../task-queue';

// An upload is unreferenced until its form is saved, which an offline draft can delay for days.
const UNREFERENCED_LIFETIME_MS = 7 * DAY_MS;

export const deleteFileTask: Task = {
  name: 'delete-file',
  async run(ctx, key) {
    await ctx.fileStore.delete(key);
    await ctx.db.deleteFrom('files').where('key', '=', key).execute();
  },
};

/** Makes the matching files unreadable and unusable now, and queues the removal of their content. */
async function deleteFiles(ctx: Context, condition: RawBuilder<boolean>): Promise<void> {
  const files = await ctx.db
    .updateTable('files')
    .set({ ownerUserId: null, name: '' })
    .where(condition)
    .returning('key')
    .execute();
  await ctx.tasks.enqueue(
    ctx.db,
    deleteFileTask,
    files.map(({ key }) => key),
  );
}

export function deleteFilesOfUser(ctx: Context, userId: string): Promise<void> {
  return deleteFiles(ctx, sql`owner_user_id = ${userId}`);
}

export function deleteOrphanedFiles(ctx: Context): Promise<void> {
  return deleteFiles(
    ctx,
    sql`created_at < ${addMilliseconds(ctx.clock.now(), -UNREFERENCED_LIFETIME_MS)}
      and not exists (select from companies where logo_key = files.key)
      and not exists (select from resumes where pdf_key = files.key)
      and not exists (select from applications where pdf_key = files.key)
      and not exists (select from verification_requests where certificate_key = files.key)`,
  );
}
