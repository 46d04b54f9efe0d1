import { LIMITS } from '@portal/domain/limits';
import type { ResumeInput } from '@portal/domain/resumes';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { createStringsHook } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { getYearOptions, MonthField } from '@/ui/form/date-fields';
import { FieldRow } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { TagsField } from '@/ui/form/tags-field';
import { TextField } from '@/ui/form/text-field';
import { Card, Divider, Row, Stack } from '@/ui/layout';
import { Heading } from '@/ui/text';

const useStrings = createStringsHook('resumeSections', {
  title: 'Resume title',
  titleHint: 'The kind of work that it is for, such as “Accountant”.',
  summary: 'Summary',
  summaryHint: 'Two or three sentences on what you do well. At least 50 characters.',
  experience: 'Experience',
  addExperience: 'Add experience',
  role: 'Role',
  employer: 'Employer',
  start: 'Start',
  end: 'End',
  present: 'Present',
  details: 'What you did',
  education: 'Education',
  addEducation: 'Add education',
  school: 'School',
  qualification: 'Qualification',
  year: 'Year finished',
  skills: 'Skills',
  skillsLabel: 'Your skills',
  skillsHint: 'Add at least three. Separate them with commas.',
  skillsExample: 'Excel, Bookkeeping',
  certifications: 'Certifications',
  certificationsLabel: 'Your certifications',
  certificationsExample: 'HSE Level 3',
  remove: 'Remove',
  removeEntry: 'Remove {{entry}}',
  removeMessage: 'What you typed in this entry will be lost.',
});

interface SectionProps {
  control: Control<ResumeInput>;
}

interface EntryListProps {
  title: string;
  addLabel: string;
  entries: { id: string }[];
  onAdd: () => void;
  onRemove: (index: number) => void;
  children: (index: number) => ReactNode;
}

function EntryList({
  title,
  addLabel,
  entries,
  onAdd,
  onRemove,
  children,
}: EntryListProps): ReactNode {
  const t = useStrings();
  const [removalIndex, setRemovalIndex] = useState<number>();
  const getRemoveLabel = (index: number): string =>
    t('removeEntry', { entry: `${title.toLowerCase()} ${index + 1}` });
  return (
    <Card title={title}>
      {entries.map(({ id }, index) => (
        <Stack key={id} gap={12}>
          <Row>
            <Heading level={3} fill>{`${title} ${index + 1}`}</Heading>
            <IconButton
              label={getRemoveLabel(index)}
              icon={Trash}
              color="textMuted"
              onPress={() => setRemovalIndex(index)}
            />
          </Row>
          {children(index)}
          <Divider />
        </Stack>
      ))}
      <Button
        label={addLabel}
        icon={Plus}
        variant="secondary"
        disabled={entries.length >= LIMITS.resumeEntryCount}
        onPress={onAdd}
      />
      {removalIndex !== undefined && (
        <ConfirmSheet
          title={getRemoveLabel(removalIndex)}
          message={t('removeMessage')}
          confirmLabel={t('remove')}
          isDestructive
          isLocal
          onConfirm={() => onRemove(removalIndex)}
          onClose={() => setRemovalIndex(undefined)}
        />
      )}
    </Card>
  );
}

export function SummarySection({ control }: SectionProps): ReactNode {
  const t = useStrings();
  return (
    <Card>
      <TextField control={control} name="title" label={t('title')} hint={t('titleHint')} />
      <TextField
        control={control}
        name="summary"
        label={t('summary')}
        hint={t('summaryHint')}
        multiline
        characterLimit={LIMITS.paragraphLength}
      />
    </Card>
  );
}

export function ExperienceSection({ control }: SectionProps): ReactNode {
  const t = useStrings();
  const { fields, append, remove } = useFieldArray({ control, name: 'experience' });
  return (
    <EntryList
      title={t('experience')}
      addLabel={t('addExperience')}
      entries={fields}
      onAdd={() => append({ role: '', employer: '', start: null, end: null, details: '' })}
      onRemove={remove}
    >
      {(index) => (
        <>
          <FieldRow>
            <TextField
              control={control}
              name={`experience.${index}.role`}
              label={t('role')}
              autoCapitalize="words"
            />
            <TextField
              control={control}
              name={`experience.${index}.employer`}
              label={t('employer')}
              autoCapitalize="words"
            />
          </FieldRow>
          <FieldRow minWidth={120}>
            <MonthField control={control} name={`experience.${index}.start`} label={t('start')} />
            <MonthField
              control={control}
              name={`experience.${index}.end`}
              label={t('end')}
              placeholder={t('present')}
              isOptional
            />
          </FieldRow>
          <TextField
            control={control}
            name={`experience.${index}.details`}
            label={t('details')}
            isOptional
            multiline
            characterLimit={LIMITS.paragraphLength}
          />
        </>
      )}
    </EntryList>
  );
}

export function EducationSection({ control }: SectionProps): ReactNode {
  const t = useStrings();
  const { fields, append, remove } = useFieldArray({ control, name: 'education' });
  return (
    <EntryList
      title={t('education')}
      addLabel={t('addEducation')}
      entries={fields}
      onAdd={() => append({ school: '', qualification: '', year: null })}
      onRemove={remove}
    >
      {(index) => (
        <>
          <TextField
            control={control}
            name={`education.${index}.school`}
            label={t('school')}
            autoCapitalize="words"
          />
          <FieldRow>
            <TextField
              control={control}
              name={`education.${index}.qualification`}
              label={t('qualification')}
              autoCapitalize="words"
            />
            <SelectField
              control={control}
              name={`education.${index}.year`}
              label={t('year')}
              options={getYearOptions(5)}
              isOptional
            />
          </FieldRow>
        </>
      )}
    </EntryList>
  );
}

export function SkillsSection({ control }: SectionProps): ReactNode {
  const t = useStrings();
  return (
    <Card title={t('skills')}>
      <TagsField
        control={control}
        name="skills"
        label={t('skillsLabel')}
        hint={t('skillsHint')}
        placeholder={t('skillsExample')}
      />
    </Card>
  );
}

export function CertificationsSection({ control }: SectionProps): ReactNode {
  const t = useStrings();
  return (
    <Card title={t('certifications')}>
      <TagsField
        control={control}
        name="certifications"
        label={t('certificationsLabel')}
        isOptional
        placeholder={t('certificationsExample')}
        separator={/[;\n]/}
      />
    </Card>
  );
}
