import { defineStrings } from '@portal/domain/strings';
import { findDemand } from '@portal/domain/screening';

const t = defineStrings('employerText', {
  warning: 'Be careful with this message. {{explanation}}. Never pay to get a job.',
});

/** Returns the warning to show a seeker above an employer's `texts`, or null if none is needed. */
export function findWarning(...texts: (string | null)[]): string | null {
  const demand = findDemand(texts.join('\n'));
  return demand && t('warning', { explanation: demand.explanation });
}

export function joinParagraphs(paragraphs: (string | false | null)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
