import type { Locator, Page } from '@playwright/test';
import { createEmail, type Backend } from './builders';
import { buildDocx, CV_WITHOUT_SUMMARY } from './cv-files';

/** Presses "Import my CV" and chooses a Word file that holds `text`. */
export async function chooseCvFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import my CV' }).click();
  const file = {
    name: 'My CV.docx',
    mimeType: 'application/octet-stream',
    buffer: buildDocx(text),
  };
  await (await fileChooser).setFiles(file);
}

/**
 * Takes a new visitor from a job's link to "Applied", typing only the e-mail address and the code.
 * `onReview` runs while the imported CV is on screen.
 */
export async function applyFromJobLink(
  page: Page,
  backend: Backend,
  jobPagePath: string,
  onReview?: () => Promise<void>,
): Promise<{ tapCount: number }> {
  const email = createEmail();
  let tapCount = 0;
  const getButton = (name: string): Locator => page.getByRole('button', { name, exact: true });
  const tapControl = (control: Locator): Promise<void> => {
    tapCount += 1;
    return control.click();
  };

  await page.goto(jobPagePath);
  await tapControl(page.getByRole('link', { name: 'Apply', exact: true }));

  await tapControl(page.getByRole('textbox', { name: 'E-mail address' }));
  await page.keyboard.insertText(email);
  await tapControl(getButton('Send code'));
  await page.getByRole('textbox', { name: '6-digit code' }).and(page.locator(':focus')).waitFor();
  await page.keyboard.insertText(backend.smtp.getCode(email));
  await tapControl(getButton('Yes, continue'));

  await chooseCvFile(page, CV_WITHOUT_SUMMARY);
  // One tap on the button, and one on the file in the system's picker.
  tapCount += 2;
  await getButton('Save and continue').waitFor();
  await onReview?.();
  await tapControl(getButton('Save and continue'));

  await tapControl(getButton('Send application'));
  await tapControl(getButton('Done'));
  await getButton('Applied').waitFor();
  return { tapCount };
}
