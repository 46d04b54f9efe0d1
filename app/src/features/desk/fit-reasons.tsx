import { formatResumeReason, type FitReason } from '@portal/domain/fit';
import { formatAnswer, type Answer } from '@portal/domain/questions';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Icon } from '@/ui/icon';
import { Divider, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

const useStrings = createStringsHook('fitReasons', {
  met: ' · must-have met',
  missed: ' · must-have missed',
});

/** `isMet` is undefined for an answer that is not a must-have. */
function ReasonRow({
  isMet,
  children,
}: {
  isMet: boolean | undefined;
  children: ReactNode;
}): ReactNode {
  const resultIcon = isMet ? (
    <Icon source={CircleCheck} color="primary" />
  ) : (
    <Icon source={CircleX} color="warning" />
  );
  return (
    <Row align="flex-start">
      {isMet === undefined ? <Icon source={Minus} color="borderStrong" /> : resultIcon}
      <Text fill size="small" selectable>
        {children}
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
  const t = useStrings();
  return (
    <Stack gap={8}>
      <Divider />
      {answers.map((answer) => {
        const isMet = reasons.find(
          (reason) => reason.kind === 'mustHave' && reason.questionId === answer.questionId,
        )?.isMet;
        return (
          <ReasonRow key={answer.questionId} isMet={isMet}>
            {answer.text}{' '}
            <Text size="small" weight="bold">
              {formatAnswer(answer)}
            </Text>
            {isMet !== undefined && (
              <Text size="small" color={isMet ? 'primary' : 'warning'}>
                {t(isMet ? 'met' : 'missed')}
              </Text>
            )}
          </ReasonRow>
        );
      })}
      {reasons
        .filter((reason) => reason.kind !== 'mustHave')
        .map((reason) => (
          <ReasonRow key={reason.kind} isMet={reason.isMet}>
            {formatResumeReason(reason)}
          </ReasonRow>
        ))}
    </Stack>
  );
}
