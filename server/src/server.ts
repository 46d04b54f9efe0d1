import type { FastifyInstance } from 'fastify';
import type { Context, Services } from './context';
import { openDatabase } from './db/connection';
import { createHttpApp } from './http/app';
import { createRateLimiter } from './rate-limiter';
import type { Settings } from './settings';
import { createTaskQueue } from './task-queue';
import { TASKS } from './tasks';

export interface Server {
  app: FastifyInstance;
  context: Context;
  /** Finishes the requests and tasks in progress, then releases every connection. */
  close: () => Promise<void>;
}

/** Migrates the database and assembles the server. The caller starts the listener and the workers. */
export async function createServer(settings: Settings, services: Services): Promise<Server> {
  const { db, pool, searchDb } = await openDatabase(settings.databaseUrl, services.logger);
  const tasks = await createTaskQueue(pool, TASKS, services.logger);
  const context: Context = {
    ...services,
    settings,
    db,
    searchDb,
    tasks,
    rateLimiter: createRateLimiter(pool),
  };
  const app = await createHttpApp(context);

  return {
    app,
    context,
    close: async () => {
      await Promise.all([app.close(), tasks.stop()]);
      services.mailer.close();
      await Promise.all([db.destroy(), searchDb.destroy()]);
    },
  };
}
