import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface TestSmtpServer {
  url: string;
  /** How the server treats each recipient from now on. */
  mode: 'accept' | 'delay' | 'reject' | 'hang';
  /** The recipient of every delivery attempt, accepted or not. */
  attempts: string[];
  getMessages: (recipient: string) => ParsedMail[];
  /** Returns the latest sign-in code that was sent to `recipient`. */
  getCode: (recipient: string) => string;
  close: () => Promise<void>;
}

/** Starts a real SMTP server on loopback that keeps what it receives. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const messagesByRecipient = new Map<string, ParsedMail[]>();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      smtp.attempts.push(address);
      if (smtp.mode === 'accept') callback();
      if (smtp.mode === 'delay') setTimeout(callback, 2_000);
      if (smtp.mode === 'reject')
        callback(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((message) => {
        for (const { address } of session.envelope.rcptTo)
          messagesByRecipient.set(address, [...smtp.getMessages(address), message]);
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const smtp: TestSmtpServer = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mode: 'accept',
    attempts: [],
    getMessages: (recipient) => messagesByRecipient.get(recipient) ?? [],
    getCode: (recipient) => {
      const code = smtp
        .getMessages(recipient)
        .flatMap(({ subject }) => subject?.match(/^\d{6}/) ?? [])
        .at(-1);
      if (!code) throw new Error(`No sign-in code was sent to ${recipient}`);
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}
