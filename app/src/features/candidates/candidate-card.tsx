import { formatYears } from '@portal/domain/candidates';
import { formatLocation } from '@portal/domain/states';
import { memo, type ReactNode } from 'react';
import type { Outputs } from '@/api/client';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { joinDetails, MutedText, Text } from '@/ui/text';

interface CandidateCardProps {
  candidate: Outputs['candidates']['search']['items'][number];
  isSelected: boolean;
  /** Replaces navigation, for a list that shows the candidate beside itself. */
  onSelect?: (seekerId: string) => void;
}

export const CandidateCard = memo(function CandidateCard({
  candidate,
  isSelected,
  onSelect,
}: CandidateCardProps): ReactNode {
  const { id, fullName, headline, yearsExperience, topSkills } = candidate;
  return (
    <LinkCard
      href={`/candidates/${id}`}
      onSelect={onSelect && (() => onSelect(id))}
      isSelected={isSelected}
      avatar={<Avatar name={fullName} shape="circle" />}
      footer={
        <Row wrap gap={4}>
          {topSkills.map((skill, index) => (
            <Badge key={index} label={skill} />
          ))}
        </Row>
      }
    >
      <Text weight="bold" numberOfLines={1}>
        {fullName}
      </Text>
      <Text size="small" numberOfLines={2}>
        {headline}
      </Text>
      <MutedText numberOfLines={1}>
        {joinDetails([
          yearsExperience !== null && formatYears(yearsExperience),
          formatLocation(candidate),
        ])}
      </MutedText>
    </LinkCard>
  );
});
