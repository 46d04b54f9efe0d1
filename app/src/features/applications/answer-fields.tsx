import { applySchema } from '@portal/domain/applications';
import { lineSchema } from '@portal/domain/fields';
import { getAnswerError, getAnswerOptions, type Question } from '@portal/domain/questions';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { ObjectSchema } from 'yup';
import { ChoiceField } from '@/ui/form/choice-field';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';

/** `coverNote`, and one field for each question. */
type ApplicationValues = Record<string, string | null | undefined>;

/** The name holds the question's id, so a stored draft stays right when questions are reordered. */
export function getAnswerFieldName(question: Question): string {
  return `answer_${question.id}`;
}

export function createApplicationSchema(questions: Question[]): ObjectSchema<ApplicationValues> {
  const answerFields = questions.map((question) => {
    const schema = lineSchema.test((value, { createError }) => {
      const message = getAnswerError(question, value ?? '');
      return message === null || createError({ message });
    });
    return [getAnswerFieldName(question), schema] as const;
  });
  return applySchema.pick(['coverNote']).shape(Object.fromEntries(answerFields));
}

export function AnswerField({
  control,
  question,
}: {
  control: Control<ApplicationValues>;
  question: Question;
}): ReactNode {
  const props = { control, name: getAnswerFieldName(question), label: question.text };
  if (question.type === 'yes_no')
    return <ChoiceField {...props} options={getAnswerOptions(question)} />;
  if (question.type === 'choice')
    return <SelectField {...props} options={getAnswerOptions(question)} />;
  return <TextField {...props} inputMode={question.type === 'number' ? 'decimal' : 'text'} />;
}
