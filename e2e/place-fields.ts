import { chooseOption, fillField } from './fixtures';

export async function choosePlace(page, stateName, city) {
  await chooseOption(page, 'State', stateName);
  await fillField(page, 'City or town', city);
}
