import { createEmployer } from '../test/builders';
import { createCandidate, createOutreach, OUTREACH_BODY } from '../test/candidate-builders';
import {
  clickButton,
  DESKTOP,
  expect,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  test,
} from './fixtures';

const SEND_URL = '**/api/trpc/messages.send*';

/** Returns an answered outreach thread, in which the employer may write freely. */
async function createAnsweredThread(server) {
  const { employer, seeker, conversationId } = await createOutreach(server);
  await seeker.api.messages.send.mutate({ conversationId, body: 'Yes' });
  return {
    employer,
    seeker,
    conversationId,
    path: `/messages/${conversationId}`,
    sendAsEmployer: (body) => employer.api.messages.send.mutate({ conversationId, body }),
  };
}

function createBodies(count) {
  return Array.from({ length: count }, (_, index) => `Update ${index + 1}`);
}

/** Returns the numbered messages in their order on screen, from top to bottom. */
function getDisplayedBodies(page) {
  return page
    .getByRole('log')
    .getByText(/^Update \d+$/)
    .evaluateAll((elements) =>
      elements
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((element) => element.textContent),
    );
}

function getComposer(page) {
  return page.getByRole('textbox', { name: 'Your message' });
}

test('an employer finds a candidate, writes, and gets the details that she shares', async ({
  server,
  openPage,
}) => {
  const [employer, seeker] = await Promise.all([createEmployer(server), createCandidate(server)]);
  const seekerPage = await openPage('/messages', { user: seeker });
  await expect(getVisibleText(seekerPage, 'No messages yet')).toBeVisible();
  const employerPage = await openPage('/candidates', { user: employer, viewport: DESKTOP });

  await fillField(employerPage, 'Role, skill or town', 'payroll');
  await employerPage.keyboard.press('Enter');
  await expect(employerPage).toHaveURL(/keyword=payroll/);
  await employerPage.getByRole('link', { name: /Adaeze Okafor/ }).click();
  await expect(employerPage.getByText(/Contact details stay hidden/)).toBeVisible();
  await expectNoAxeViolations(employerPage);
  await employerPage.getByRole('link', { name: 'Message', exact: true }).click();
  await getComposer(employerPage).fill(OUTREACH_BODY);
  await employerPage.keyboard.press('Enter');
  await expect(employerPage.getByText(/once the candidate answers/)).toBeVisible();

  await expect(seekerPage.getByRole('link', { name: 'Messages, 1 unread' })).toBeVisible();
  await expectNoAxeViolations(seekerPage);
  await seekerPage.getByRole('link', { name: /Ìlera Foods/ }).click();
  await expect(employerPage.getByText(/· Read$/)).toBeVisible();
  await expectNoAxeViolations(seekerPage);
  await clickButton(seekerPage, 'Share my details');
  await clickButton(seekerPage, 'Share');

  await expect(getVisibleText(employerPage, seeker.email)).toBeVisible();
  await expect(getComposer(employerPage)).toBeEmpty();
});

test('messages sent while the WebSocket was cut appear after it returns, once each and in order', async ({
  server,
  openPage,
}) => {
  const { seeker, path, sendAsEmployer } = await createAnsweredThread(server);
  const [firstBody, ...missedBodies] = createBodies(5);
  const page = await openPage('/healthz', { user: seeker });
  let isCut = false;
  let openSocket;
  await page.routeWebSocket('**/api/live', async (socket) => {
    if (isCut) return socket.close();
    socket.connectToServer();
    openSocket = socket;
  });
  await sendAsEmployer(firstBody);
  await page.goto(path);
  await expect.poll(() => seeker.api.messages.unreadCount.query()).toBe(0);

  isCut = true;
  await openSocket.close();
  for (const body of missedBodies) await sendAsEmployer(body);
  expect(await getDisplayedBodies(page)).toEqual([firstBody]);
  isCut = false;

  await expect
    .poll(() => getDisplayedBodies(page), { timeout: 30_000 })
    .toEqual([firstBody, ...missedBodies]);
});

test('older messages load on scrolling, and are downloaded again only when their sender is deleted', async ({
  server,
  openPage,
}) => {
  const { employer, seeker, conversationId, path, sendAsEmployer } =
    await createAnsweredThread(server);
  const bodies = createBodies(45);
  const seekerBodies = bodies.filter((_, index) => index % 2 === 0);
  let upToId;
  for (const body of bodies) {
    const sender = seekerBodies.includes(body) ? seeker : employer;
    upToId = (await sender.api.messages.send.mutate({ conversationId, body })).id;
  }
  for (const user of [employer, seeker])
    await user.api.messages.markRead.mutate({ conversationId, upToId });
  const page = await openPage(path, { user: seeker });
  await expect(getVisibleText(page, 'Update 45')).toBeInViewport();

  await page.getByRole('log').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2_000);
    expect(await getDisplayedBodies(page)).toEqual(bodies);
  }).toPass();

  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(decodeURIComponent(request.url())));
  await sendAsEmployer('Update 46');

  await expect.poll(() => getDisplayedBodies(page)).toEqual([...bodies, 'Update 46']);
  expect(requestUrls.join()).not.toMatch(/"cursor":"\d/);

  await employer.api.account.delete.mutate();

  await expect.poll(() => getDisplayedBodies(page)).toEqual(seekerBodies);
});

test('a retry after a lost response and a reload makes one message', async ({
  server,
  openPage,
}) => {
  const { seeker, path } = await createAnsweredThread(server);
  const page = await openPage(path, { user: seeker });
  await page.route(SEND_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getComposer(page).fill('Update 1');
  await clickButton(page, 'Send');
  await expect(page.getByText(/could not reach the server/)).toBeVisible();

  await page.reload();
  await expect(getComposer(page)).toHaveValue('Update 1');
  await clickButton(page, 'Send');

  await expect(getComposer(page)).toBeEmpty();
  expect(await getDisplayedBodies(page)).toEqual(['Update 1']);
});

test('text typed during a slow send stays in the input', async ({ server, openPage }) => {
  const { seeker, path } = await createAnsweredThread(server);
  const page = await openPage(path, { user: seeker });
  await page.route(SEND_URL, async (route) => {
    await getComposer(page).fill('First.Second');
    await route.continue();
  });

  await getComposer(page).fill('First.');
  await clickButton(page, 'Send');

  await expect(getComposer(page)).toHaveValue('Second');
});

test('a seeker is warned of a demand for money, reports it and blocks the sender', async ({
  server,
  openPage,
}) => {
  const { seeker, path, sendAsEmployer } = await createAnsweredThread(server);
  await sendAsEmployer('Kindly pay a registration fee of N5,000 before the interview.');
  const page = await openPage(path, { user: seeker });
  await expect(page.getByText(/^Be careful/)).toBeVisible();

  await page.getByRole('button', { name: 'Report this message' }).first().click();
  await page.getByRole('radio').first().click();
  await clickButton(page, 'Send report');
  await expect(page.getByText(/We will look into it/)).toBeVisible();
  await clickButton(page, 'Conversation options');
  await clickButton(page, 'Block');
  await page
    .getByRole('dialog', { name: 'Block Ìlera Foods?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await expect(sendAsEmployer('Hello?')).rejects.toThrow('closed');
});

test('a seeker sees who opened her resume and hides from that company', async ({
  server,
  openPage,
}) => {
  const [employer, seeker] = await Promise.all([createEmployer(server), createCandidate(server)]);
  await employer.api.candidates.get.query({ id: seeker.id });
  const page = await openPage('/visibility', { user: seeker });
  await expect(page.getByRole('link', { name: /Ìlera Foods/ })).toBeVisible();
  await expectNoAxeViolations(page);

  await clickButton(page, 'Hide from a company');
  await fillField(page, 'Company name', 'ilera');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Ìlera Foods/ })
    .click();

  await expect(page.getByRole('button', { name: 'Unhide from Ìlera Foods' })).toBeVisible();
  expect((await employer.api.candidates.search.query({})).items).toEqual([]);
});

test('an employer renames a saved search and runs it', async ({ server, openPage }) => {
  const employer = await createEmployer(server);
  await createCandidate(server, { state: 'FC' });
  await employer.api.savedSearches.create.mutate({
    name: 'Draft',
    criteria: { state: 'FC', keyword: 'payroll' },
  });
  const page = await openPage('/saved-searches', { user: employer });

  await clickButton(page, 'Actions for Draft');
  await clickButton(page, 'Rename');
  await expect(page.getByRole('textbox', { name: 'Search name' })).toBeFocused();
  await fillField(page, 'Search name', 'Head office');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Save');
  await page.getByRole('link', { name: /Head office/ }).click();

  await expect(page.getByRole('button', { name: /^State: Abuja/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Adaeze Okafor/ })).toBeVisible();
});
