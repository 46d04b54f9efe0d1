import { runInTransaction, type Context } from '@portal/server/context';
import { sql } from 'kysely';
import { importDirectory } from '../import-directory';
import { Demo } from './demo';

/** Fills an empty database through the real procedures, in one transaction. */
export async function seedDemoData(ctx: Context): Promise<void> {
  if (await ctx.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  console.log('Adding demo data…');
  const steps = await importDirectory<(demo: Demo) => Promise<void>>(
    new URL('steps/', import.meta.url),
  );
  await runInTransaction(ctx, async (ctx) => {
    const demo = new Demo(ctx);
    for (const runStep of steps.values()) await runStep(demo);
  });
  await sql`analyze`.execute(ctx.db);
}
