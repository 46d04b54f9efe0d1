import { getAnswerError, type Answer, type Question } from '@portal/domain/questions';
import { defineStrings } from '@portal/domain/strings';
import { createError } from '../../errors';

const t = defineStrings('answers', {
  questionsChanged: 'The employer has changed the questions. Check your answers and send again',
  invalid: '“{{question}}”: {{error}}',
});

/**
 * Validates `inputs` and copies each question into its answer. A question may stay unanswered,
 * because `answers` is an optional input; an unanswered must-have is never counted as met.
 */
export function createAnswers(
  questions: Question[],
  inputs: { questionId: string; text?: string; value: string }[],
): Answer[] {
  const isOutdated = inputs.some(
    (input) =>
      !questions.some(({ id, text }) => id === input.questionId && text === (input.text ?? text)),
  );
  if (isOutdated) throw createError('CONFLICT', t('questionsChanged'));

  return questions.flatMap((question) => {
    const input = inputs.find(({ questionId }) => questionId === question.id);
    if (!input) return [];
    const error = getAnswerError(question, input.value);
    if (error) throw createError('BAD_REQUEST', t('invalid', { question: question.text, error }));
    return {
      questionId: question.id,
      type: question.type,
      text: question.text,
      value: input.value,
    };
  });
}
