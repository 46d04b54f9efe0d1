import { runEntryPoint } from '@portal/server/entry-point';
import { createServer } from '@portal/server/server';
import { getDevelopmentDatabaseUrl } from './databases';
import { seedDemoData } from './demo/seed';
import { createMailbox } from './mailbox';
import { createLocalServices, createLocalSettings } from './services';

await runEntryPoint(async () => {
  const mailbox = createMailbox();
  const server = await createServer(
    createLocalSettings(getDevelopmentDatabaseUrl(), process.env.PUBLIC_URL),
    { ...createLocalServices('.data/files'), mailer: mailbox.mailer },
  );
  mailbox.registerPage(server.app);
  await seedDemoData(server.context);
  await server.context.tasks.startWorkers(server.context);
  await server.app.listen({ host: '127.0.0.1', port: Number(process.env.PORT) });
});
