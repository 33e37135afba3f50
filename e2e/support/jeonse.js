import { button, field } from './app.js';

export const addressBox = page =>
  page.getByRole('searchbox', { name: 'Address' });

// A headline of the verdict card: the level, or a grave finding beside it.
export const headline = (page, name) =>
  page
    .getByTestId('jeonse-verdict')
    .getByRole('heading', { name, exact: true });

// Checks a deposit at the villa of server/testing/seedAssessed.js.
export const checkVilla = async (page, deposit, area = '45') => {
  await addressBox(page).fill('청운동 12-3');
  await page.getByText('Exact match').waitFor();
  await button(page, /^햇살빌라/).click();
  await field(page, 'Exclusive area').fill(area);
  await field(page, 'Deposit').fill(deposit);
  await button(page, 'Check the risk').click();
};
