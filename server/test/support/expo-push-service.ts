import compress from '@fastify/compress';
import fastify from 'fastify';

function createFailure(error) {
  return { status: 'error', message: error, details: { error } };
}

/** A stand-in for Expo's push API on loopback, built from its SDK's types. */
export async function startExpoPushService() {
  const messages = [];
  const nextTicketErrors = new Map();
  const receiptErrors = new Map();
  const app = fastify({ forceCloseConnections: true });
  // The SDK compresses large requests.
  await app.register(compress, { globalCompression: false });

  app.post('/--/api/v2/push/send', (request, reply) => {
    if (request.body.length > 100)
      return reply
        .code(400)
        .send({ errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS', message: 'Too many' }] });
    const data = request.body.map((message) => {
      const error = nextTicketErrors.get(message.to);
      nextTicketErrors.delete(message.to);
      messages.push(message);
      return error ? createFailure(error) : { status: 'ok', id: String(messages.length - 1) };
    });
    return { data };
  });

  app.post('/--/api/v2/push/getReceipts', (request) => {
    const receipts = request.body.ids.map((id) => {
      const error = receiptErrors.get(messages[id].to);
      return [id, error ? createFailure(error) : { status: 'ok' }];
    });
    return { data: Object.fromEntries(receipts) };
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    nextTicketErrors,
    receiptErrors,
    getMessages: (token) => messages.filter(({ to }) => to === token),
    close: () => app.close(),
  };
}
