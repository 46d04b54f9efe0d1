import { formatPhoneNumber } from '@portal/domain/phone-format';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { ResumeSnapshot } from '@portal/domain/applications';
import { formatPeriod } from '@portal/domain/resumes';
import { formatLocation } from '@portal/domain/states';
import { defineStrings, type ValueOf } from '@portal/domain/strings';
import { ITEM_SEPARATOR, LIST_BULLET, SECTION_HEADINGS } from './layout';
import { PageWriter, REGULAR_FONT } from './page-writer';

const t = defineStrings('cvPdf', {
  yearsExperience_one: '1 year of experience',
  yearsExperience_other: '{{count}} years of experience',
  pageNumber: 'Page {{page}} of {{total}}',
});

// The space, in points, that keeps a heading or an entry's title on the page of what follows it.
const HEADING_MIN_SPACE = 120;
const ENTRY_MIN_SPACE = 90;

/** A candidate's resume has no contact details until the seeker shares them. */
export type PrintableResume = Omit<ResumeSnapshot, 'pdfKey' | 'email'> & { email: string | null };

interface Entry {
  title: string;
  subtitle: string;
  date: string;
  details: string;
}

type SectionName = ValueOf<typeof SECTION_HEADINGS>;

function writeHeader(writer: PageWriter, resume: PrintableResume): void {
  const { email, phone, yearsExperience: count } = resume;
  const details = [
    email,
    phone && formatPhoneNumber(phone),
    formatLocation(resume),
    count && t('yearsExperience', { count }),
  ];
  writer.writeText(resume.fullName, 'name');
  writer.writeText(resume.headline, 'headline');
  writer.writeText(details.filter(Boolean).join(ITEM_SEPARATOR), 'contact');
}

function writeHeading(writer: PageWriter, section: SectionName): void {
  writer.addSpace(16);
  writer.reserveSpace(HEADING_MIN_SPACE);
  writer.writeText(SECTION_HEADINGS.getLabel(section), 'heading');
  writer.drawRule();
}

function writeTextSection(writer: PageWriter, section: SectionName, text: string): void {
  if (text === '') return;
  writeHeading(writer, section);
  writer.addSpace(8);
  writer.writeText(text, 'body');
}

async function writeEntrySection(
  writer: PageWriter,
  section: SectionName,
  entries: Entry[],
): Promise<void> {
  const filledEntries = entries.filter((entry) => Object.values(entry).some(Boolean));
  if (filledEntries.length > 0) writeHeading(writer, section);
  for (const { title, subtitle, date, details } of filledEntries) {
    writer.addSpace(8);
    writer.reserveSpace(ENTRY_MIN_SPACE);
    if (title === '') {
      writer.writeDatedTitle(subtitle, 'entrySubtitle', date);
    } else {
      writer.writeDatedTitle(title, 'entryTitle', date);
      writer.writeText(subtitle, 'entrySubtitle');
    }
    writer.writeText(details, 'body');
    // The longest resume has over 100 pages, so other requests must run between entries.
    await setImmediate();
  }
}

export async function renderResumePdf(resume: PrintableResume): Promise<Buffer> {
  // Loaded on first use, to keep it out of the server's start-up.
  const { default: PdfDocument } = await import('pdfkit');
  const document = new PdfDocument({
    size: 'A4',
    margin: 0,
    font: REGULAR_FONT,
    lang: 'en-NG',
    bufferPages: true,
    info: { Title: resume.fullName },
  });
  const writer = new PageWriter(document);
  const experience = resume.experience.map((entry) => ({
    title: entry.role,
    subtitle: entry.employer,
    date: formatPeriod(entry),
    details: entry.details,
  }));
  const education = resume.education.map((entry) => ({
    title: entry.qualification,
    subtitle: entry.school,
    date: String(entry.year ?? ''),
    details: '',
  }));
  const certifications = resume.certifications.map((name) => `${LIST_BULLET} ${name}`);

  writeHeader(writer, resume);
  writeTextSection(writer, 'summary', resume.summary);
  await writeEntrySection(writer, 'experience', experience);
  await writeEntrySection(writer, 'education', education);
  writeTextSection(writer, 'skills', resume.skills.join(ITEM_SEPARATOR));
  writeTextSection(writer, 'certifications', certifications.join('\n'));
  writer.writeFooters(resume.title, (page, total) => t('pageNumber', { page, total }));
  document.end();
  return buffer(document);
}
