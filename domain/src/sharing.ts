import { appendQuery, getJobPagePath } from './page-paths';
import { defineStrings } from './strings';

const t = defineStrings('sharing', { at: 'at' });

export interface SharedJob {
  id: string;
  title: string;
  companyName: string;
}

export function formatJobHeadline(job: SharedJob): string {
  return `${job.title} ${t('at')} ${job.companyName}`;
}

/** Returns the job's headline, and on the next line the URL of its light page at `origin`. */
export function formatShareMessage(job: SharedJob, origin: string): string {
  return `${formatJobHeadline(job)}\n${origin}${getJobPagePath(job)}`;
}

/** Returns the URL that opens WhatsApp's contact picker with `message` ready to send. */
export function getWhatsAppUrl(message: string): string {
  return appendQuery('https://wa.me/', { text: message });
}
