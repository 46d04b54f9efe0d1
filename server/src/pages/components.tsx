import { getFilePath } from '@portal/domain/files';
import type { Fact } from '@portal/domain/job-facts';
import { PAGES_ROOT } from '@portal/domain/page-paths';
import { defineStrings } from '@portal/domain/strings';
import { getInitials } from '@portal/domain/text';
import type { ReactNode } from 'react';
import { Icon } from './icons';

const t = defineStrings('pageComponents', {
  verified: 'Verified employer',
  allJobs: 'See all jobs',
});

/** The initials stay visible until a logo has loaded over them. */
export function Avatar({ name, logoKey }: { name: string; logoKey: string | null }): ReactNode {
  return (
    <span className="avatar" aria-hidden>
      {getInitials(name)}
      {logoKey && <img src={getFilePath('logo', logoKey)} alt="" loading="lazy" />}
    </span>
  );
}

export function CompanyName({
  name,
  isVerified,
}: {
  name: string;
  isVerified: boolean;
}): ReactNode {
  return (
    <p className="small">
      {name} {isVerified && <Icon name="verified" label={t('verified')} />}
    </p>
  );
}

export function VerifiedLabel(): ReactNode {
  return (
    <p className="small">
      <Icon name="verified" /> {t('verified')}
    </p>
  );
}

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <dl className="facts">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt className="muted">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export function AllJobsButton(): ReactNode {
  return (
    <a className="button secondary more" href={PAGES_ROOT}>
      {t('allJobs')}
    </a>
  );
}

export function EmptyState({
  message,
  children,
}: {
  message: string;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="card stack empty">
      <p>{message}</p>
      {children}
    </div>
  );
}
