import { object, type InferType } from 'yup';
import {
  createChoiceSchema,
  createIntegerSchema,
  createListSchema,
  flagSchema,
  lineSchema,
  tokenSchema,
} from './fields';
import { LIMITS } from './limits';
import { formatInteger } from './numbers';
import { defineEnumeration, defineStrings, type Option, type ValueOf } from './strings';

const MAX_NUMBER = 999_999_999;

const t = defineStrings('questions', {
  textRequired: 'Write the question',
  tooFewOptions: 'Add at least two options',
  expectedAnswerRequired: 'Choose the answer that you need',
  boundRequired: 'Enter a lowest or a highest number',
  boundsReversed: 'The highest number cannot be less than the lowest',
  duplicateId: 'Each question needs an id of its own',
  answerRequired: 'Answer this question',
  notOption: 'Choose one of the options',
  notNumber: 'Enter a number, such as 3',
});

export const QUESTION_TYPES = defineEnumeration('questionTypes', {
  yes_no: 'Yes or no',
  number: 'Number',
  choice: 'Choice',
  text: 'Short text',
});
type QuestionType = ValueOf<typeof QUESTION_TYPES>;

const YES_OR_NO = defineEnumeration<string>('yesOrNo', { yes: 'Yes', no: 'No' });

const optionsSchema = createListSchema(lineSchema.required(), LIMITS.questionOptionCount);

const questionFieldsSchema = object({
  id: tokenSchema.required(),
  type: createChoiceSchema(QUESTION_TYPES).required(),
  text: lineSchema.required(() => t('textRequired')),
  options: optionsSchema,
  // Only the job's owner receives the fields below.
  isMustHave: flagSchema,
  expectedAnswers: optionsSchema,
  minimum: createIntegerSchema(0, MAX_NUMBER),
  maximum: createIntegerSchema(0, MAX_NUMBER),
});

export type Question = InferType<typeof questionFieldsSchema>;

/** An answer with a copy of its question, so that a later edit to the job cannot change it. */
export interface Answer {
  questionId: string;
  type: QuestionType;
  text: string;
  value: string;
}

/** Returns the values that answer `question`. The list is empty when the answer is typed. */
export function getAnswerOptions(question: Pick<Question, 'type' | 'options'>): Option<string>[] {
  if (question.type === 'yes_no') return YES_OR_NO.getOptions();
  const options = question.type === 'choice' ? new Set(question.options) : [];
  return [...options].map((value) => ({ value, label: value }));
}

/** A short text has no expected answer, so it cannot be a must-have. */
export function isMustHave(question: Question): boolean {
  return question.isMustHave === true && question.type !== 'text';
}

function findQuestionError(question: Question): { field: string; message: string } | null {
  const { type, minimum = null, maximum = null, expectedAnswers = [] } = question;
  const options = getAnswerOptions(question);
  if (type === 'choice' && options.length < 2)
    return { field: 'options', message: t('tooFewOptions') };
  if (!isMustHave(question)) return null;
  if (type !== 'number') {
    return options.some(({ value }) => expectedAnswers.includes(value))
      ? null
      : { field: 'expectedAnswers', message: t('expectedAnswerRequired') };
  }
  if (minimum === null && maximum === null)
    return { field: 'minimum', message: t('boundRequired') };
  if (minimum !== null && maximum !== null && maximum < minimum)
    return { field: 'maximum', message: t('boundsReversed') };
  return null;
}

// yup runs the tests of an object or an array even when one of its members is invalid.
const questionSchema = questionFieldsSchema.test((question, { path, createError }) => {
  const error = questionFieldsSchema.isValidSync(question) && findQuestionError(question);
  return error ? createError({ path: `${path}.${error.field}`, message: error.message }) : true;
});

export const questionsSchema = createListSchema(questionSchema, LIMITS.questionCount).test(
  'uniqueIds',
  () => t('duplicateId'),
  (questions: (Question | null)[] = []) =>
    new Set(questions.map((question) => question?.id)).size === questions.length,
);

export const answersSchema = createListSchema(
  object({
    questionId: tokenSchema.required(),
    /** The question as the seeker read it. The server refuses the answer if it has changed. */
    text: lineSchema,
    value: lineSchema.defined(),
  }),
  LIMITS.questionCount,
);

/** Removes every field that shows which answer the employer expects. */
export function getPublicQuestion({ id, type, text, options }: Question): Question {
  return type === 'choice' ? { id, type, text, options } : { id, type, text };
}

/** Parses "3", "1.5" and "250,000". Returns null for any other text. */
function parseNumberAnswer(value: string): number | null {
  return /^(\d{1,9}|\d{1,3}(,\d{3}){1,2})(\.\d{1,2})?$/.test(value)
    ? Number(value.replaceAll(',', ''))
    : null;
}

/** Returns why `value` does not answer `question`, or null. */
export function getAnswerError(question: Question, value: string): string | null {
  if (value === '') return t('answerRequired');
  if (question.type === 'text') return null;
  if (question.type === 'number') return parseNumberAnswer(value) === null ? t('notNumber') : null;
  return getAnswerOptions(question).some((option) => option.value === value)
    ? null
    : t('notOption');
}

export function isExpectedAnswer(question: Question, value: string): boolean {
  if (question.type !== 'number') return question.expectedAnswers?.includes(value) ?? false;
  const number = parseNumberAnswer(value);
  return (
    number !== null && number >= (question.minimum ?? 0) && number <= (question.maximum ?? Infinity)
  );
}

export function formatAnswer({ type, value }: Answer): string {
  if (type === 'yes_no') return YES_OR_NO.getLabel(value);
  return type === 'number' && /^\d{5,}$/.test(value) ? formatInteger(Number(value)) : value;
}
