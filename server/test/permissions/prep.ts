import { EVERYONE, USERS } from '../support/callers';

const ARTICLE = {
  title: 'First week',
  body: 'Arrive early.',
  checklist: 'Plan my route',
  order: 5,
};

export default async function createEntries({ operator }) {
  const { id } = await operator.api.prep.create.mutate(ARTICLE);
  return {
    'prep.list': { allow: EVERYONE, input: { cursor: null } },
    'prep.get': { allow: EVERYONE, input: { id } },
    'prep.setTicks': { allow: USERS, input: { id, tickedItems: [ARTICLE.checklist] } },
    'prep.create': { allow: ['operator'], input: ARTICLE },
    'prep.update': { allow: ['operator'], input: { ...ARTICLE, id } },
    'prep.delete': { allow: ['operator'], input: { id }, order: 1 },
  };
}
