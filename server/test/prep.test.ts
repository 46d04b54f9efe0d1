import { expect, test } from 'vitest';
import { DEMO_EMAILS } from '../../dev/demo/accounts';
import { createSeeker, signIn } from '../../test/builders';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const ARTICLE = {
  title: 'Your first week',
  body: 'Arrive early.',
  checklist: 'Plan my route\nPack a notebook',
  order: 500,
};

const server = await startTestServer();
const operator = await signIn(server, DEMO_EMAILS.operator);
const installedArticles = (await server.guest.api.prep.list.query({})).items;

function createArticle(fields = {}) {
  return operator.api.prep.create.mutate({ ...ARTICLE, ...fields });
}

async function createTickedArticle(tickedItems, fields = {}) {
  const [{ id }, seeker] = await Promise.all([createArticle(fields), createSeeker(server)]);
  await seeker.api.prep.setTicks.mutate({ id, tickedItems });
  return { id, seeker };
}

async function listAllArticles(client) {
  const articles = [];
  let cursor = null;
  do {
    const page = await client.api.prep.list.query({ cursor });
    articles.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return articles;
}

test('a new install has at least twelve articles with checklists', () => {
  expect(installedArticles.filter(({ itemCount }) => itemCount > 0).length).toBeGreaterThanOrEqual(
    12,
  );
});

test("ticks show on the user's other device", async () => {
  const { id, seeker } = await createTickedArticle(['Pack a notebook']);

  const otherDevice = await signIn(server, seeker.email);

  expect((await otherDevice.api.prep.get.query({ id })).tickedItems).toEqual(['Pack a notebook']);
});

test('ticks are private to their user', async () => {
  const { id } = await createTickedArticle(['Pack a notebook']);

  for (const client of [server.guest, await createSeeker(server)])
    expect((await client.api.prep.get.query({ id })).tickedItems).toBeNull();
});

test('text that is not a checklist item is not stored as a tick', async () => {
  const { id, seeker } = await createTickedArticle(['Something else']);

  expect((await seeker.api.prep.get.query({ id })).tickedItems).toEqual([]);
});

test('an edit keeps the tick of a moved item and drops that of a removed item', async () => {
  const { id, seeker } = await createTickedArticle(['Plan my route', 'Pack a notebook']);

  await operator.api.prep.update.mutate({
    ...ARTICLE,
    id,
    checklist: 'Iron a shirt\nSleep early\nPlan my route',
  });

  expect(await listAllArticles(seeker)).toContainEqual(
    expect.objectContaining({ id, itemCount: 3, tickedCount: 1 }),
  );
});

test('articles with the same order are each listed once across pages', async () => {
  const ids = [];
  for (let index = 0; index < 21; index++) ids.push((await createArticle({ order: 1 })).id);

  const articles = await listAllArticles(server.guest);

  expect(articles.filter(({ order }) => order === 1).map(({ id }) => id)).toEqual(ids);
});

test('a retried create makes one article', async () => {
  const [first, second] = await Promise.all([
    createArticle({ requestId: 'retry' }),
    createArticle({ requestId: 'retry' }),
  ]);

  expect(second.id).toBe(first.id);
});

test('each change to an article is in the operator log', async () => {
  const { id } = await createArticle({ title: 'First title' });
  await operator.api.prep.update.mutate({ ...ARTICLE, id, title: 'Second title' });
  await operator.api.prep.delete.mutate({ id });

  const { items } = await operator.api.operator.log.query({});

  expect(items.slice(0, 3)).toMatchObject([
    { action: 'delete_article', subject: 'Second title' },
    { action: 'save_article', subject: 'Second title' },
    { action: 'save_article', subject: 'First title' },
  ]);
});

test('a deleted article cannot be ticked', async () => {
  const { id, seeker } = await createTickedArticle(['Plan my route']);
  await operator.api.prep.delete.mutate({ id });

  const refusal = await getRefusal(seeker.api.prep.setTicks.mutate({ id, tickedItems: [] }));

  expect(refusal.code).toBe('NOT_FOUND');
});

test.each([
  ['Use 30 lines or fewer', Array.from({ length: 31 }, (_, index) => `Item ${index}`).join('\n')],
  ['Keep each line to 250 characters or fewer', 'x'.repeat(251)],
])('an oversized checklist is refused with "%s"', async (message, checklist) => {
  expect((await getRefusal(createArticle({ checklist }))).message).toBe(`checklist: ${message}`);
});
