import { chooseOption, fillField } from './fixtures';

/** Chooses `name` in a place picker that is already open. */
export async function pickPlace(page, name) {
  await fillField(page, 'Town, district or LGA', name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export async function choosePlace(page, stateName, city) {
  await chooseOption(page, 'State', stateName);
  await page.getByRole('button', { name: /^City or town:/ }).click();
  await pickPlace(page, city);
}
