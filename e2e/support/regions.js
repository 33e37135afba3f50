import { button } from './app.js';

export const regionButton = (page, label) =>
  page.getByRole('button', { name: `${label}: ` });

// Walks the open region sheet to a dong of seedPlaces.js.
export const pickDong = async (page, { fullName }) => {
  const [province, ...rest] = fullName.split(' ');
  const dong = rest.pop();
  for (const name of [province, rest.join(' '), dong]) {
    await button(page.getByRole('dialog'), name).click();
  }
};
