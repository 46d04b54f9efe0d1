import type { Mail, Mailer } from '@portal/server/services/mailer';
import type { FastifyInstance } from 'fastify';
import { renderToStaticMarkup } from 'react-dom/server';

export const MAILBOX_PATH = '/dev/mail';

const MAX_MESSAGE_COUNT = 50;

/** A mailer that logs each message and lists it on a page, in place of SMTP. */
export function createMailbox(): { mailer: Mailer; registerPage: (app: FastifyInstance) => void } {
  let messages: Mail[] = [];

  function storeMail(mail: Mail): Promise<void> {
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
    messages = [mail, ...messages].slice(0, MAX_MESSAGE_COUNT);
    return Promise.resolve();
  }

  function renderPage(): string {
    return renderToStaticMarkup(
      <html lang="en">
        <head>
          <title>Development mailbox</title>
          <meta name="viewport" content="width=device-width, initial-scale=1" />
        </head>
        <body
          style={{
            maxWidth: 640,
            margin: '0 auto',
            padding: 16,
            fontFamily: 'system-ui, sans-serif',
          }}
        >
          <h1>Development mailbox</h1>
          {messages.length === 0 && <p>No mail yet. Ask for a sign-in code, then reload.</p>}
          {messages.map((mail, index) => (
            <details key={index} open={index === 0} style={{ padding: '8px 0' }}>
              <summary>
                <b>{mail.subject}</b> to {mail.to}
              </summary>
              <iframe
                title={mail.subject}
                srcDoc={mail.html.replaceAll('<a ', '<a target="_top" ')}
                style={{ width: '100%', height: 380, border: 0 }}
              />
            </details>
          ))}
        </body>
      </html>,
    );
  }

  return {
    mailer: { send: storeMail, sendImmediately: storeMail, close: () => undefined },
    registerPage: (app) => {
      app.get(MAILBOX_PATH, (_request, reply) =>
        reply.type('text/html; charset=utf-8').send(`<!doctype html>${renderPage()}`),
      );
    },
  };
}
