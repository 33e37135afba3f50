import { screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ratesOn } from '../../../../domain/rates/rateTables';
import { renderScreen } from '../../../testing/renderScreen';
import CalculatorScreen from './CalculatorScreen';
import CostPane from './CostPane';

const routes = { 'GET /rate-tables': ratesOn('2026-11-01') };
const FLAT = { priceKrw: 500e6, areaM2: 84, type: 'apartment' };
const press = (role, name) => userEvent.press(screen.getByRole(role, { name }));

test('a listing in Seoul arrives regulated, stays editable, and is shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderScreen(CalculatorScreen, {
    routes,
    params: { ...FLAT, dongCode: '1111010100' },
  });
  expect(screen.getByRole('switch', { name: 'Regulated area' })).toBeChecked();
  await press('radio', '2 homes');
  expect(screen.getByText('₩40,000,000')).toBeOnTheScreen();
  await press('switch', 'Regulated area');
  await press('button', 'Share as text');
  expect(share.mock.calls[0][0].message).toContain('Total: ₩9,150,000');
});

test('the depopulating area is asked about only once it matters', async () => {
  await renderScreen(CalculatorScreen, { routes, params: FLAT });
  await press('button', /More conditions/);
  expect(screen.queryByText('In a depopulating area')).toBeNull();
  await press('switch', 'First home');
  await press('switch', 'In a depopulating area');
  expect(screen.getByText(/takes off ₩3M/)).toBeOnTheScreen();
});

test('with no region, it says what a regulated one would change', async () => {
  await renderScreen(CalculatorScreen, { routes, params: FLAT });
  expect(screen.queryByText('Choose the region to be sure')).toBeNull();
  await userEvent.paste(screen.getByLabelText('Loan'), '3억');
  expect(screen.getByText(/limit the loan to ₩200M/)).toBeOnTheScreen();
  await press('radio', '2 homes');
  expect(screen.getByText(/would be ₩36.5M higher/)).toBeOnTheScreen();
});

test('keeping the old home after all brings the surcharge back', async () => {
  await renderScreen(CalculatorScreen, {
    routes,
    params: { ...FLAT, dongCode: '1111010100' },
  });
  await press('radio', '2 homes');
  await press('button', /More conditions/);
  await press('switch', 'Temporary second home');
  await press('switch', 'Selling the old home within 6 months');
  expect(screen.queryByText('₩40,000,000')).toBeNull();
  await press('switch', 'Temporary second home');
  expect(screen.getByText('₩40,000,000')).toBeOnTheScreen();
});

test('offline from the first start, it answers from the shipped tables and says so', async () => {
  await renderScreen(CostPane, { offline: true });
  expect(screen.getByText(/came with the app/)).toBeOnTheScreen();
  await userEvent.paste(screen.getByLabelText('Price'), '5억');
  await userEvent.paste(screen.getByLabelText('Exclusive area'), '84');
  expect(screen.getByText('₩510,059,000')).toBeOnTheScreen();
  expect(screen.getByText('≈ ₩510.06M')).toBeOnTheScreen();
});
