import { formatAge } from '@portal/domain/dates';
import { getFilePath } from '@portal/domain/files';
import { REPORT_REASONS, REPORT_TARGETS } from '@portal/domain/trust';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { DownloadButton } from '@/ui/download-button';
import { FactList } from '@/ui/fact-list';
import { Card, Row } from '@/ui/layout';
import { Heading, joinDetails, MutedText, Text } from '@/ui/text';
import { useColors, type Tone } from '@/ui/theme';
import { DecisionButton } from './decision-button';

const useStrings = createStringsHook('queueItems', {
  heldCompany: 'Company on hold',
  heldCompanyMessage:
    'Its jobs are hidden after {{count}} reports. Each has its own card in this queue.',
  report: 'Reported {{target}}',
  showAll: 'Show all',
  dismiss: 'Dismiss report',
  heldJob: 'Held job',
  viewJob: 'View job',
  verification: 'Verification request',
  cacNumber: 'CAC number',
  account: 'Account',
  website: 'Website',
  namesakes_one: '1 other company uses this name. Look it up before you decide.',
  namesakes_other: '{{count}} other companies use this name. Look them up before you decide.',
  certificate: 'Certificate',
});

const EVIDENCE_PREVIEW_LENGTH = 240;

type QueueItem = Outputs['operator']['queue']['items'][number];
type ItemProps<Kind> = { item: Extract<QueueItem, { kind: Kind }> };

function ItemCard({
  label,
  tone,
  title,
  time,
  children,
}: {
  label: string;
  tone: Tone;
  title: string;
  time?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card gap={8}>
      <Row justify="space-between">
        <Badge label={label} tone={tone} />
        {time !== undefined && <MutedText size="caption">{formatAge(time, new Date())}</MutedText>}
      </Row>
      <Heading size="body">{title}</Heading>
      {children}
    </Card>
  );
}

function HeldCompanyCard({ item }: ItemProps<'company'>): ReactNode {
  const t = useStrings();
  return (
    <ItemCard label={t('heldCompany')} tone="danger" title={item.name}>
      <MutedText>{t('heldCompanyMessage', { count: item.reportCount ?? 0 })}</MutedText>
      <ButtonRow justify="flex-start">
        <DecisionButton decision="restoreCompany" id={item.id} subject={item.name} />
        <DecisionButton decision="markFraud" id={item.id} subject={item.name} />
      </ButtonRow>
    </ItemCard>
  );
}

function ReportCard({ item }: ItemProps<'report'>): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(item.evidence.length <= EVIDENCE_PREVIEW_LENGTH);
  const dismiss = useMutation(trpc.operator.dismissReport.mutationOptions());
  const subject = item.reportedName;
  return (
    <ItemCard
      label={t('report', { target: REPORT_TARGETS.getLabel(item.target) })}
      tone="warning"
      title={subject}
      time={item.createdAt}
    >
      <MutedText>
        {joinDetails([REPORT_REASONS.getLabel(item.reason), item.reporterEmail])}
      </MutedText>
      {item.details !== '' && <Text selectable>{item.details}</Text>}
      <MutedText
        selectable
        style={{ borderLeftWidth: 2, borderColor: colors.borderStrong, paddingLeft: 12 }}
      >
        {isExpanded
          ? item.evidence.trim()
          : `${item.evidence.slice(0, EVIDENCE_PREVIEW_LENGTH).replace(/\s+/g, ' ')}…`}
      </MutedText>
      {!isExpanded && (
        <Button label={t('showAll')} variant="quiet" onPress={() => setIsExpanded(true)} />
      )}
      <ButtonRow justify="flex-start">
        <Button
          label={t('dismiss')}
          variant="secondary"
          requiresNetwork
          isLoading={dismiss.isPending}
          onPress={() => dismiss.mutate({ id: item.id })}
        />
        {item.target === 'job' && (
          <DecisionButton decision="takeDownJob" id={item.targetId} subject={subject} />
        )}
        {item.target !== 'job' && item.reportedUserId !== null && (
          <DecisionButton decision="suspendAccount" id={item.reportedUserId} subject={subject} />
        )}
        {item.companyId !== null && (
          <DecisionButton decision="markFraud" id={item.companyId} subject={subject} />
        )}
      </ButtonRow>
    </ItemCard>
  );
}

function HeldJobCard({ item }: ItemProps<'job'>): ReactNode {
  const t = useStrings();
  return (
    <ItemCard
      label={t('heldJob')}
      tone="warning"
      title={joinDetails([item.title, item.companyName])}
      time={item.updatedAt}
    >
      <MutedText>{item.moderationReason}</MutedText>
      <ButtonRow justify="flex-start">
        <DecisionButton decision="releaseJob" id={item.id} subject={item.title} />
        <DecisionButton decision="takeDownJob" id={item.id} subject={item.title} />
        <DecisionButton decision="markFraud" id={item.companyId} subject={item.companyName} />
        <Button label={t('viewJob')} variant="quiet" href={`/jobs/${item.id}`} />
      </ButtonRow>
    </ItemCard>
  );
}

function VerificationCard({ item }: ItemProps<'verification'>): ReactNode {
  const t = useStrings();
  return (
    <ItemCard
      label={t('verification')}
      tone="success"
      title={item.companyName}
      time={item.createdAt}
    >
      <FactList
        facts={[
          [t('cacNumber'), item.cacNumber],
          [t('account'), item.ownerEmail],
          [t('website'), item.website],
        ]}
      />
      {item.namesakeCount ? (
        <Banner tone="warning" message={t('namesakes', { count: item.namesakeCount })} />
      ) : null}
      <ButtonRow justify="flex-start">
        <DownloadButton
          label={t('certificate')}
          path={getFilePath('certificate', item.certificateKey)}
          fileName={`${item.cacNumber}.${item.contentType.split('/')[1]}`}
        />
        <DecisionButton decision="approveVerification" id={item.id} subject={item.companyName} />
        <DecisionButton decision="rejectVerification" id={item.id} subject={item.companyName} />
      </ButtonRow>
    </ItemCard>
  );
}

export function QueueItemCard({ item }: { item: QueueItem }): ReactNode {
  switch (item.kind) {
    case 'company':
      return <HeldCompanyCard item={item} />;
    case 'report':
      return <ReportCard item={item} />;
    case 'job':
      return <HeldJobCard item={item} />;
    case 'verification':
      return <VerificationCard item={item} />;
  }
}
