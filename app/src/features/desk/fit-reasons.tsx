import { formatResumeReason, type FitReason } from '@portal/domain/fit';
import { formatAnswer, type Answer } from '@portal/domain/questions';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Divider, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

const useStrings = createStringsHook('fitReasons', {
  met: 'Must-have met',
  missed: 'Must-have missed',
});

const RESULT_STYLES = {
  met: { source: CircleCheck, color: 'primary' },
  missed: { source: CircleX, color: 'warning' },
} as const;

/** `reason` is undefined for a question that is not a must-have. */
function AnswerRow({
  answer,
  reason,
}: {
  answer: Answer;
  reason: FitReason | undefined;
}): ReactNode {
  const t = useStrings();
  const result = reason?.isMet ? 'met' : 'missed';
  return (
    <Row align="flex-start">
      {reason ? (
        <Stack accessible role="img" aria-label={t(result)}>
          <Icon {...RESULT_STYLES[result]} />
        </Stack>
      ) : (
        <Icon source={Minus} color="borderStrong" />
      )}
      <Text fill size="small" selectable>
        {answer.text}{' '}
        <Text size="small" weight="bold">
          {formatAnswer(answer)}
        </Text>
      </Text>
    </Row>
  );
}

/** The screening answers, and every reason for the applicant's rank. */
export function FitReasons({
  answers,
  reasons,
}: {
  answers: Answer[];
  reasons: FitReason[];
}): ReactNode {
  return (
    <Stack gap={8}>
      <Divider />
      {answers.map((answer) => (
        <AnswerRow
          key={answer.questionId}
          answer={answer}
          reason={reasons.find(
            (reason) => reason.kind === 'mustHave' && reason.questionId === answer.questionId,
          )}
        />
      ))}
      <Row wrap gap={4}>
        {reasons
          .filter((reason) => reason.kind !== 'mustHave')
          .map((reason) => (
            <Badge
              key={reason.kind}
              label={formatResumeReason(reason)}
              tone={reason.isMet ? 'success' : 'neutral'}
            />
          ))}
      </Row>
    </Stack>
  );
}
