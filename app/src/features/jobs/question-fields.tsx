import { QUALIFICATIONS, type JobInput } from '@portal/domain/jobs';
import { LIMITS } from '@portal/domain/limits';
import {
  getAnswerOptions,
  isMustHave,
  QUESTION_TYPES,
  type Question,
} from '@portal/domain/questions';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { createStringsHook } from '@/i18n';
import { createRandomId } from '@/platform/random-id';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { CheckboxField } from '@/ui/form/checkbox';
import { ChoiceField } from '@/ui/form/choice-field';
import { FieldRow } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { TagsField } from '@/ui/form/tags-field';
import { TextField } from '@/ui/form/text-field';
import { Card, Divider, Row, Stack } from '@/ui/layout';
import { Heading, MutedText } from '@/ui/text';

const useStrings = createStringsHook('questionFields', {
  title: 'Screening questions',
  introduction:
    'Ask up to {{count}}. A must-have answer sorts and filters your applicants. It never rejects anyone, and seekers do not see which answer you need.',
  heading: 'Question {{number}}',
  remove: 'Remove question {{number}}',
  text: 'Question',
  type: 'Kind of answer',
  options: 'Options',
  optionPlaceholder: 'Type one option',
  isMustHave: 'This is a must-have',
  expectedAnswers: 'Answers that you accept',
  minimum: 'At least',
  maximum: 'At most',
  customLabel: 'Your own question',
  nyscLabel: 'NYSC status',
  nysc: 'What is your NYSC status?',
  nyscOptions: 'Completed\nExempted\nServing now\nNot yet served\nNot a graduate',
  qualificationLabel: 'Qualification',
  qualification: 'What is your highest qualification?',
  yearsLabel: 'Years of experience',
  years: 'How many years have you done this kind of work?',
  locationLabel: 'Where they live',
  location: 'Do you live in or near {{city}}?',
  unknownCity: 'the place of work',
});

interface QuestionFieldsProps {
  control: Control<JobInput>;
}

function useQuestionPresets(
  city: string | undefined,
): ({ label: string } & Omit<Question, 'id'>)[] {
  const t = useStrings();
  return [
    {
      label: t('nyscLabel'),
      type: 'choice',
      text: t('nysc'),
      options: t('nyscOptions').split('\n'),
    },
    {
      label: t('qualificationLabel'),
      type: 'choice',
      text: t('qualification'),
      options: QUALIFICATIONS.values.map(QUALIFICATIONS.getLabel),
    },
    { label: t('yearsLabel'), type: 'number', text: t('years') },
    {
      label: t('locationLabel'),
      type: 'yes_no',
      text: t('location', { city: city || t('unknownCity') }),
      expectedAnswers: ['yes'],
    },
    { label: t('customLabel'), type: 'yes_no', text: '' },
  ];
}

function QuestionEditor({
  control,
  index,
  question,
}: QuestionFieldsProps & { index: number; question: Question }): ReactNode {
  const t = useStrings();
  const path = `questions.${index}` as const;
  return (
    <>
      <TextField control={control} name={`${path}.text`} label={t('text')} />
      <ChoiceField
        control={control}
        name={`${path}.type`}
        label={t('type')}
        options={QUESTION_TYPES.getOptions()}
      />
      {question.type === 'choice' && (
        <TagsField
          control={control}
          name={`${path}.options`}
          label={t('options')}
          placeholder={t('optionPlaceholder')}
          separator={/\n/}
        />
      )}
      {question.type !== 'text' && (
        <CheckboxField control={control} name={`${path}.isMustHave`} label={t('isMustHave')} />
      )}
      {isMustHave(question) && question.type === 'number' && (
        <FieldRow minWidth={120}>
          <TextField
            control={control}
            name={`${path}.minimum`}
            label={t('minimum')}
            inputMode="numeric"
          />
          <TextField
            control={control}
            name={`${path}.maximum`}
            label={t('maximum')}
            inputMode="numeric"
            isOptional
          />
        </FieldRow>
      )}
      {isMustHave(question) && question.type !== 'number' && (
        <SelectField
          control={control}
          name={`${path}.expectedAnswers`}
          label={t('expectedAnswers')}
          options={getAnswerOptions(question)}
          isMultiple
        />
      )}
    </>
  );
}

export function QuestionFields({ control }: QuestionFieldsProps): ReactNode {
  const t = useStrings();
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });
  const [city, questions = []] = useWatch({ control, name: ['city', 'questions'] });
  const presets = useQuestionPresets(city).filter(
    (preset) => preset.text === '' || !questions.some(({ text }) => text === preset.text),
  );
  return (
    <Card title={t('title')} gap={12}>
      <MutedText>{t('introduction', { count: LIMITS.questionCount })}</MutedText>
      {fields.map((field, index) => (
        <Stack key={field.id} gap={12}>
          <Row>
            <Heading level={3} fill>
              {t('heading', { number: index + 1 })}
            </Heading>
            <IconButton
              label={t('remove', { number: index + 1 })}
              icon={Trash}
              color="textMuted"
              onPress={() => remove(index)}
            />
          </Row>
          <QuestionEditor control={control} index={index} question={questions[index] ?? field} />
          <Divider />
        </Stack>
      ))}
      {fields.length < LIMITS.questionCount && (
        <Row wrap style={{ rowGap: 0 }}>
          {presets.map(({ label, ...question }) => (
            <Chip
              key={label}
              label={label}
              icon={Plus}
              onPress={() =>
                append({ ...question, id: createRandomId() }, { shouldFocus: question.text === '' })
              }
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
