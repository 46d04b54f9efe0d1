import { DEMO_EMAILS } from '../dev/demo/accounts';
import { signIn } from '../test/builders';
import {
  clickButton,
  DESKTOP,
  expect,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  test,
} from './fixtures';

test("an operator writes an article, and a guest's tick on it survives a reload", async ({
  server,
  openPage,
}) => {
  const operator = await signIn(server, DEMO_EMAILS.operator);
  const editor = await openPage('/operator/prep', { user: operator, viewport: DESKTOP });
  await editor.getByRole('link', { name: 'New article' }).click();
  await fillField(editor, 'Title', 'Your first week');
  await fillField(editor, 'Article', '# Day one\nArrive early.');
  await fillField(editor, 'Checklist', 'Plan my route\nPack a notebook');
  await expectNoAxeViolations(editor);
  await clickButton(editor, 'Save article');
  await expect(editor.getByRole('link', { name: 'Your first week' })).toBeVisible();

  const page = await openPage('/prep');
  await getVisibleText(page, 'Your first week').click();
  await page.getByRole('checkbox', { name: 'Plan my route' }).click();
  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Plan my route' })).toBeChecked();
  await expectNoAxeViolations(page);
});

test('an operator deletes an article after confirming', async ({ server, openPage }) => {
  const page = await openPage('/operator/prep', {
    user: await signIn(server, DEMO_EMAILS.operator),
  });
  const articleLink = page.getByRole('link', { name: 'How to spot a job scam' });
  await articleLink.click();

  await clickButton(page, 'Delete article');
  await clickButton(page, 'Delete');

  await expect(page.getByRole('link', { name: 'New article' })).toBeVisible();
  await expect(articleLink).toHaveCount(0);
});
