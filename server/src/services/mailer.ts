import nodemailer from 'nodemailer';

export interface Attachment {
  filename: string;
  contentType: string;
  content: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId?: string;
  headers?: Record<string, string>;
  attachments?: Attachment[];
}

export interface Mailer {
  /** Sends on a pooled connection, after the mail that is already waiting. */
  send: (mail: Mail) => Promise<void>;
  /** Sends on a connection of its own, for mail that a user is waiting for. */
  sendImmediately: (mail: Mail) => Promise<void>;
  close: () => void;
}

const TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // nodemailer reads its options from the query string when it is given a URL.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const directTransport = nodemailer.createTransport(url.href, { from });
  url.searchParams.set('pool', 'true');
  const pooledTransport = nodemailer.createTransport(url.href, { from });

  return {
    async send(mail) {
      await pooledTransport.sendMail(mail);
    },
    async sendImmediately(mail) {
      await directTransport.sendMail(mail);
    },
    close: () => pooledTransport.close(),
  };
}
