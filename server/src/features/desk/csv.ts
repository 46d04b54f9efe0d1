import { STAGES } from '@portal/domain/applications';
import { getLagosDate } from '@portal/domain/dates';
import { MUST_HAVE_STATUSES } from '@portal/domain/fit';
import { formatPhoneNumber } from '@portal/domain/phone-format';
import { formatAnswer, isMustHave } from '@portal/domain/questions';
import { formatLocation } from '@portal/domain/states';
import { defineStrings, type Enumeration } from '@portal/domain/strings';
import { stringify, type Options } from 'csv-stringify/sync';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import type { JobRow } from '../jobs/queries';
import { employerStage, selectApplicants } from './applicants';

const BATCH_SIZE = 500;

// Quoting every string keeps text after a semicolon in its cell where Excel splits on semicolons.
const CSV_OPTIONS: Options = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

/** Text that a spreadsheet would alter: "08031234567", a long number, "1e5", "3-5" or "1/2". */
const CONVERTIBLE_TEXT = /^(0\d+|\d{12,}|\d+e\d+|\d+([-/]\d+){1,2})$/i;

const t = defineStrings('applicantsCsv', {
  name: 'Name',
  email: 'E-mail',
  phone: 'Phone',
  stage: 'Stage',
  applied: 'Applied',
  location: 'Lives in',
  headline: 'Headline',
  years: 'Years of experience',
  experience: 'Experience',
  education: 'Education',
  skills: 'Skills',
  mustHaves: 'Must-haves',
  coverNote: 'Cover note',
  note: 'Private note',
  deletedUser: 'Deleted user',
});

type CsvJob = Pick<JobRow, 'id' | 'questions'>;
type Row = InferResult<ReturnType<typeof selectRows>>[number];
type Column = [heading: string, getValue: (row: Row) => string | number | null | undefined];

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
function selectRows(ctx: Context, jobId: string) {
  return selectApplicants(ctx, jobId)
    .leftJoin('applicantNotes', 'applicantNotes.applicationId', 'applications.id')
    .select([
      'applications.id',
      'createdAt',
      'resumeSnapshot as resume',
      'answers',
      'coverNote',
      'mustHaveStatus',
      'applicantNotes.text as note',
      employerStage.as('stage'),
    ])
    .orderBy('applications.id');
}

function formatEntries(entries: string[][] = []): string {
  return entries.map((parts) => parts.filter(Boolean).join(', ')).join(' | ');
}

/** Quotes do not stop a spreadsheet from converting a cell, but a leading apostrophe does. */
function preserveText(text: string | null): string | null {
  return text !== null && CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

/** Translates each label once instead of once a row. */
function getLabels<Value extends string>(list: Enumeration<Value>): Map<Value | null, string> {
  return new Map(list.getOptions().map(({ value, label }) => [value, label]));
}

/** Returns the current questions, then any earlier wording that an applicant answered. */
async function listQuestionTexts(ctx: Context, job: CsvJob): Promise<string[]> {
  const { rows } = await sql<{ text: string }>`
    select distinct answer ->> 'text' as text
    from applications, jsonb_array_elements(answers) as answer
    where job_id = ${job.id} order by text`.execute(ctx.db);
  return [...new Set([...job.questions, ...rows].map(({ text }) => text))];
}

function defineColumns(job: CsvJob, questionTexts: string[]): Column[] {
  const stageLabels = getLabels(STAGES);
  const mustHaveLabels = getLabels(MUST_HAVE_STATUSES);
  const mustHaveColumn: Column = [
    t('mustHaves'),
    (row) => row.resume && mustHaveLabels.get(row.mustHaveStatus),
  ];
  const answerColumns = questionTexts.map((text): Column => [
    text,
    ({ answers }) =>
      answers
        .filter((answer) => answer.text === text)
        .map(formatAnswer)
        .map(preserveText)
        .join(', '),
  ]);
  return [
    [t('name'), ({ resume }) => resume?.fullName ?? t('deletedUser')],
    [t('email'), ({ resume }) => resume?.email],
    // Excel reads unbroken digits as a number and drops the leading zero. Spaces keep them as text.
    [t('phone'), ({ resume }) => resume?.phone && formatPhoneNumber(resume.phone)],
    [t('stage'), ({ stage }) => stageLabels.get(stage)],
    [t('applied'), ({ createdAt }) => getLagosDate(createdAt)],
    [t('location'), ({ resume }) => resume && formatLocation(resume)],
    [t('headline'), ({ resume }) => resume?.headline],
    [t('years'), ({ resume }) => resume?.yearsExperience],
    [
      t('experience'),
      ({ resume }) =>
        formatEntries(resume?.experience.map(({ role, employer }) => [role, employer])),
    ],
    [
      t('education'),
      ({ resume }) =>
        formatEntries(resume?.education.map((entry) => [entry.qualification, entry.school])),
    ],
    [t('skills'), ({ resume }) => resume?.skills.join(', ')],
    ...(job.questions.some(isMustHave) ? [mustHaveColumn] : []),
    ...answerColumns,
    [t('coverNote'), ({ coverNote }) => preserveText(coverNote)],
    [t('note'), ({ note }) => preserveText(note)],
  ];
}

/** Yields the CSV in chunks, so that memory use does not grow with the number of applicants. */
export async function* generateApplicantsCsv(ctx: Context, job: CsvJob): AsyncGenerator<string> {
  const columns = defineColumns(job, await listQuestionTexts(ctx, job));
  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield stringify([columns.map(([heading]) => heading)], { ...CSV_OPTIONS, bom: true });

  let lastId: string | undefined = '0';
  while (lastId) {
    const rows: Row[] = await selectRows(ctx, job.id)
      .where('applications.id', '>', lastId)
      .limit(BATCH_SIZE)
      .execute();
    yield stringify(
      rows.map((row) => columns.map(([, getValue]) => getValue(row))),
      CSV_OPTIONS,
    );
    lastId = rows[BATCH_SIZE - 1]?.id;
  }
}
