import { formatAge } from '@portal/domain/dates';
import { MIN_TARGET_SIZE, RADII } from '@portal/domain/design-tokens';
import type { FitReason } from '@portal/domain/fit';
import { STATES } from '@portal/domain/states';
import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { InvitationBadge, StageBadge } from '@/features/applications/stage-badge';
import { createStringsHook } from '@/i18n';
import { Checkbox } from '@/ui/form/checkbox';
import { Row, useCardStyle } from '@/ui/layout';
import { joinDetails, MutedText, Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import type { Applicant } from './desk-data';

const useStrings = createStringsHook('applicantRow', {
  deletedUser: 'Deleted user',
  select: 'Select {{name}}',
  years_one: '1 year',
  years_other: '{{count}} years',
  mustHaves: '{{metCount}}/{{total}} must-haves',
  similarRole: 'Similar role',
  skills_one: '1 skill',
  skills_other: '{{count}} skills',
});

function FitSummary({
  reasons,
  mustHaveCount,
}: {
  reasons: FitReason[];
  mustHaveCount: number;
}): ReactNode {
  const t = useStrings();
  const metReasons = reasons.filter(({ isMet }) => isMet);
  const metCount = metReasons.filter(({ kind }) => kind === 'mustHave').length;
  const skills = metReasons.flatMap((reason) => (reason.kind === 'skills' ? reason.matches : []));
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {mustHaveCount > 0 && (
        <Text
          size="caption"
          weight="bold"
          color={metCount === mustHaveCount ? 'primary' : 'warning'}
        >
          {t('mustHaves', { metCount, total: mustHaveCount })}
        </Text>
      )}
      <MutedText size="caption">
        {joinDetails([
          metReasons.some(({ kind }) => kind === 'role') && t('similarRole'),
          skills.length > 0 && t('skills', { count: skills.length }),
        ])}
      </MutedText>
    </Row>
  );
}

interface ApplicantRowProps {
  applicant: Applicant;
  mustHaveCount: number;
  isCurrent: boolean;
  isChecked: boolean;
  onToggle: (id: string) => void;
  /** Shows the applicant beside the list. Without it, the row opens the applicant's screen. */
  onOpen?: (id: string) => void;
  ref?: Ref<View>;
}

/** Memoised, so that a key press renders two rows and not the whole list. */
export const ApplicantRow = memo(function ApplicantRow({
  applicant,
  mustHaveCount,
  isCurrent,
  isChecked,
  onToggle,
  onOpen,
  ref,
}: ApplicantRowProps): ReactNode {
  const t = useStrings();
  const { id, fullName, stage, state, yearsExperience, invitationResponse } = applicant;
  const name = fullName ?? t('deletedUser');
  return (
    <View ref={ref}>
      <Touchable
        href={`/employer/applicants/${id}`}
        aria-current={isCurrent}
        onSelect={onOpen && (() => onOpen(id))}
        style={[useCardStyle(isCurrent), styles.card]}
      >
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text weight="bold" numberOfLines={1}>
            {name}
          </Text>
          <Row wrap gap={4}>
            {stage === 'interview' && invitationResponse && (
              <InvitationBadge response={invitationResponse} />
            )}
            <StageBadge stage={stage} />
          </Row>
        </Row>
        <MutedText numberOfLines={1}>
          {joinDetails([
            yearsExperience !== null && t('years', { count: yearsExperience }),
            state && STATES.getLabel(state),
            applicant.headline || formatAge(applicant.createdAt, new Date()),
          ])}
        </MutedText>
        {fullName !== null && (
          <FitSummary reasons={applicant.fitReasons ?? []} mustHaveCount={mustHaveCount} />
        )}
      </Touchable>
      <View style={styles.checkbox}>
        <Checkbox
          label=""
          aria-label={t('select', { name })}
          isChecked={isChecked}
          onChange={() => onToggle(id)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: 8, paddingLeft: MIN_TARGET_SIZE, borderRadius: RADII.control },
  // The checkbox is the link's sibling, because controls may not nest.
  checkbox: { position: 'absolute', top: 0, left: 1 },
});
