import { formatPeriod, type ResumeContent } from '@portal/domain/resumes';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Card, Divider, Row, Stack } from '@/ui/layout';
import { RichText } from '@/ui/rich-text';
import { Heading, joinDetails, MutedText, Text } from '@/ui/text';

const useStrings = createStringsHook('resumeView', {
  experience: 'Experience',
  education: 'Education',
  skills: 'Skills',
  certifications: 'Certifications',
});

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={12}>
      <Divider />
      <Heading level={3} color="primary">
        {title}
      </Heading>
      {children}
    </Stack>
  );
}

export function ResumeView({ resume }: { resume: Omit<ResumeContent, 'pdfKey'> }): ReactNode {
  const t = useStrings();
  return (
    <Card title={resume.title} gap={12}>
      <Text selectable>{resume.summary}</Text>
      {resume.experience.length > 0 && (
        <Section title={t('experience')}>
          {resume.experience.map((entry, index) => (
            <Stack key={index} gap={4}>
              <Stack>
                <Text weight="bold">{entry.role}</Text>
                <MutedText>{joinDetails([entry.employer, formatPeriod(entry)])}</MutedText>
              </Stack>
              <RichText text={entry.details} />
            </Stack>
          ))}
        </Section>
      )}
      {resume.education.length > 0 && (
        <Section title={t('education')}>
          {resume.education.map((entry, index) => (
            <Stack key={index}>
              <Text weight="bold">{entry.qualification}</Text>
              <MutedText>{joinDetails([entry.school, entry.year?.toString()])}</MutedText>
            </Stack>
          ))}
        </Section>
      )}
      {(['skills', 'certifications'] as const).map(
        (section) =>
          resume[section].length > 0 && (
            <Section key={section} title={t(section)}>
              <Row wrap gap={4}>
                {resume[section].map((label, index) => (
                  <Badge key={index} label={label} />
                ))}
              </Row>
            </Section>
          ),
      )}
    </Card>
  );
}
