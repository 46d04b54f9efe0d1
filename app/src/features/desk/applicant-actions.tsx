import { canInvite, canMoveTo, type EmployerStage, type Stage } from '@portal/domain/applications';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import type { Application } from '@/features/applications/types';
import { createStringsHook } from '@/i18n';
import { ActionMenu } from '@/ui/action-menu';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Row, Stack } from '@/ui/layout';
import { ScreenFooter } from '@/ui/screen';
import { InvitationSheet } from './invitation-sheet';
import { MoveSheet } from './move-sheet';

const useStrings = createStringsHook('applicantActions', {
  reviewed: 'Mark as reviewed',
  shortlisted: 'Shortlist',
  invite: 'Invite to interview',
  changeInvitation: 'Change interview',
  interview: 'Move to interview, with no time yet',
  offered: 'Make an offer',
  hired: 'Mark as hired',
  rejected: 'Reject',
  more: 'Other stages',
});

type Action = EmployerStage | 'invite';

const FORWARD_ACTIONS: Action[] = [
  'reviewed',
  'shortlisted',
  'invite',
  'interview',
  'offered',
  'hired',
];

function isAvailable(action: Action, stage: Stage): boolean {
  return action === 'invite' ? canInvite(stage) : canMoveTo(stage, action);
}

/** Returns the step that usually follows the application's stage. */
function getMainAction({ stage, interview }: Application): Action {
  if (stage === 'offered') return 'hired';
  if (stage === 'interview' && interview && interview.response !== 'reschedule') return 'offered';
  return canMoveTo(stage, 'shortlisted') ? 'shortlisted' : 'invite';
}

export function ApplicantActions({
  application,
  name,
}: {
  application: Application;
  name: string;
}): ReactNode {
  const t = useStrings();
  const [openAction, setOpenAction] = useState<Action>();
  const { id, jobId, stage, interview } = application;
  const mainAction = getMainAction(application);
  const closeSheet = (): void => setOpenAction(undefined);
  const describeAction = (action: Action): { label: string; onPress: () => void } => ({
    label: t(action === 'invite' && interview ? 'changeInvitation' : action),
    onPress: () => setOpenAction(action),
  });
  const menuActions = FORWARD_ACTIONS.filter(
    (action) => action !== mainAction && isAvailable(action, stage),
  ).map((action) => ({
    ...describeAction(action),
    icon: action === 'invite' ? CalendarClock : ArrowRight,
  }));

  return (
    <>
      {application.resumeSnapshot && canMoveTo(stage, 'rejected') && (
        <ScreenFooter>
          <Row gap={4}>
            <Stack fill>
              <ButtonRow>
                <Button {...describeAction('rejected')} variant="danger" requiresNetwork />
                <Button {...describeAction(mainAction)} requiresNetwork />
              </ButtonRow>
            </Stack>
            {menuActions.length > 0 && (
              <ActionMenu label={t('more')} title={name} actions={menuActions} />
            )}
          </Row>
        </ScreenFooter>
      )}
      {openAction === 'invite' && (
        <InvitationSheet application={application} name={name} onClose={closeSheet} />
      )}
      {openAction && openAction !== 'invite' && (
        <MoveSheet
          stage={openAction}
          target={{ input: { jobId, ids: [id] }, stageCounts: { [stage]: 1 }, name }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
