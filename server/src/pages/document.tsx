import { COLORS } from '@portal/domain/design-tokens';
import { appendQuery, PAGES_ROOT } from '@portal/domain/page-paths';
import { defineStrings, PRODUCT_NAME } from '@portal/domain/strings';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { STYLESHEET } from './stylesheet';

const t = defineStrings('pageDocument', {
  mainNavigation: 'Main',
  footerNavigation: 'More',
  jobs: 'Jobs',
  companies: 'Companies',
  prep: 'Career prep',
  postJob: 'Post a job',
  signIn: 'Sign in',
  terms: 'Terms',
  privacy: 'Privacy',
  deleteAccount: 'Delete your account',
});

export interface LightPage {
  title: string;
  description: string;
  /** The canonical path, without a query string. An error page has none. */
  path?: string;
  isIndexable: boolean;
  content: ReactNode;
  structuredData?: object;
}

/** Returns a link into the app that asks a guest to sign in first. */
export function getSignInPath(nextPath: string): string {
  return appendQuery('/sign-in', { next: nextPath });
}

export const POST_JOB_PATH = getSignInPath('/employer/jobs/new');

function Head({ page, publicUrl }: { page: LightPage; publicUrl: string }): ReactNode {
  const url = page.path && publicUrl + page.path;
  return (
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{`${page.title} | ${PRODUCT_NAME}`}</title>
      <meta name="description" content={page.description} />
      <meta name="theme-color" content={COLORS.light.brand} />
      {!page.isIndexable && <meta name="robots" content="noindex" />}
      {url && <link rel="canonical" href={url} />}
      {url && <meta property="og:url" content={url} />}
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={PRODUCT_NAME} />
      <meta property="og:title" content={page.title} />
      <meta property="og:description" content={page.description} />
      <meta property="og:image" content={`${publicUrl}/icon-512.png`} />
      <link rel="icon" href="/icon.svg" type="image/svg+xml" />
      <style>{STYLESHEET}</style>
    </head>
  );
}

function Header(): ReactNode {
  return (
    <header className="on-brand">
      <nav className="container row" aria-label={t('mainNavigation')}>
        <a className="logo" href="/">
          <img src="/icon.svg" alt="" width={36} height={36} loading="lazy" />
          {PRODUCT_NAME}
        </a>
        <a className="desktop-only" href={PAGES_ROOT}>
          {t('jobs')}
        </a>
        <a className="desktop-only" href="/companies">
          {t('companies')}
        </a>
        <a className="desktop-only" href="/prep">
          {t('prep')}
        </a>
        <a className="desktop-only" href={POST_JOB_PATH}>
          {t('postJob')}
        </a>
        <a className="button outline" href="/sign-in">
          {t('signIn')}
        </a>
      </nav>
    </header>
  );
}

function Footer(): ReactNode {
  return (
    <footer>
      <nav className="container row muted" aria-label={t('footerNavigation')}>
        <a href={POST_JOB_PATH}>{t('postJob')}</a>
        <a href="/prep">{t('prep')}</a>
        <a href="/legal/terms">{t('terms')}</a>
        <a href="/legal/privacy">{t('privacy')}</a>
        <a href="/delete-account">{t('deleteAccount')}</a>
      </nav>
    </footer>
  );
}

function StructuredData({ data }: { data: object }): ReactNode {
  // With "<" escaped, no string can close the script element or open a comment inside it.
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return <script type="application/ld+json" dangerouslySetInnerHTML={{ __html: json }} />;
}

export function renderDocument(
  page: LightPage,
  publicUrl: string,
  prefetchPaths: string[],
): string {
  const markup = renderToStaticMarkup(
    <html lang="en-NG">
      <Head page={page} publicUrl={publicUrl} />
      <body>
        <Header />
        <main>{page.content}</main>
        <Footer />
        {page.structuredData && <StructuredData data={page.structuredData} />}
        {prefetchPaths.map((path) => (
          <link key={path} rel="prefetch" href={path} />
        ))}
      </body>
    </html>,
  );
  return `<!doctype html>${markup}`;
}
