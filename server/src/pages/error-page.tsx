import { defineStrings } from '@portal/domain/strings';
import { BrowseLinks } from './browse-links';
import type { LightPage } from './document';
import { SearchForm } from './search-form';

const t = defineStrings('errorPage', {
  notFound: 'There is nothing here',
  failed: 'This page did not open',
});

export function createErrorPage(statusCode: number, message: string): LightPage {
  const title = t(statusCode === 404 ? 'notFound' : 'failed');
  return {
    title,
    description: message,
    isIndexable: false,
    content: (
      <div className="container page">
        <div className="stack">
          <h1>{title}</h1>
          <p>{message}</p>
          <SearchForm />
        </div>
        <BrowseLinks />
      </div>
    ),
  };
}
