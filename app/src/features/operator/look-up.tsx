import { ROLES } from '@portal/domain/auth';
import { formatDate } from '@portal/domain/dates';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { SearchInput } from '@/ui/form/search-input';
import { Card, Row } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { ScreenBody } from '@/ui/screen';
import { Heading, joinDetails, MutedText } from '@/ui/text';
import { useDebouncedValue } from '@/ui/use-debounced-value';
import { BlockedAddress } from './blocked-address';
import { CompanyJobs } from './company-jobs';
import { DecisionButton } from './decision-button';
import { NOT_CACHED } from './query-options';

const useStrings = createStringsHook('operatorLookUp', {
  search: 'Company, name or e-mail address',
  hint: 'Find an account to suspend or restore it, or a company to take down its jobs.',
  noMatches: 'No account or company matches.',
  joined: 'Joined {{date}}',
  deleted: 'Deleted account',
  verified: 'Verified',
  held: 'On hold',
  suspended: 'Suspended',
  fraud: 'Fraud',
  showJobs: 'Show jobs',
});

function AccountCard({ account }: { account: Outputs['operator']['lookUp'][number] }): ReactNode {
  const t = useStrings();
  const [areJobsShown, setAreJobsShown] = useState(false);
  const { userId, companyId, verificationRequestId } = account;
  const subject = account.name || (account.email ?? '');
  const standing = account.moderation ?? (account.suspensionReason ? 'suspended' : null);
  return (
    <Card gap={8}>
      <Row wrap>
        <Heading size="body">{subject}</Heading>
        {account.isVerified && <Badge label={t('verified')} tone="success" />}
        {standing && <Badge label={t(standing)} tone="danger" />}
      </Row>
      <MutedText selectable>
        {joinDetails([
          account.email ?? t('deleted'),
          account.role && ROLES.getLabel(account.role),
          account.createdAt && t('joined', { date: formatDate(account.createdAt) }),
          account.suspensionReason,
        ])}
      </MutedText>
      <ButtonRow justify="flex-start">
        {userId !== null && standing !== 'fraud' && (
          <DecisionButton
            decision={standing === 'suspended' ? 'restoreAccount' : 'suspendAccount'}
            id={userId}
            subject={subject}
          />
        )}
        {account.isVerified && verificationRequestId !== null && (
          <DecisionButton decision="withdrawBadge" id={verificationRequestId} subject={subject} />
        )}
        {companyId !== null && (
          <DecisionButton
            decision={standing === 'fraud' ? 'restoreCompany' : 'markFraud'}
            id={companyId}
            subject={subject}
          />
        )}
        {companyId !== null && !areJobsShown && (
          <Button label={t('showJobs')} variant="quiet" onPress={() => setAreJobsShown(true)} />
        )}
      </ButtonRow>
      {companyId !== null && areJobsShown && <CompanyJobs companyId={companyId} />}
    </Card>
  );
}

export function LookUp(): ReactNode {
  const t = useStrings();
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim());
  const query = useQuery(
    trpc.operator.lookUp.queryOptions({ text }, { ...NOT_CACHED, enabled: text !== '' }),
  );
  return (
    <ScreenBody>
      <SearchInput label={t('search')} value={typedText} onChangeText={setTypedText} />
      {text === '' && <MutedText>{t('hint')}</MutedText>}
      <BlockedAddress text={text} />
      {text !== '' && (
        <QueryView query={query}>
          {(accounts) =>
            accounts.length === 0 ? (
              <MutedText>{t('noMatches')}</MutedText>
            ) : (
              accounts.map((account) => (
                <AccountCard key={`${account.userId}-${account.companyId}`} account={account} />
              ))
            )
          }
        </QueryView>
      )}
    </ScreenBody>
  );
}
