import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useLastRegion } from '../../stores/lastRegion';
import { listing, office, pageOf } from '../../testing/marketRecords';
import { renderScreen } from '../../testing/renderScreen';
import OfficeRankingPane from './OfficeRankingPane';
import OfficeScreen from './OfficeScreen';

const profile = {
  ...office,
  staffCount: null,
  foundedYear: 2015,
  dongs: [{ name: '청운동' }],
};

test('the ranking asks for the chosen order, and opens an office', async () => {
  useLastRegion.setState({ dongCode: '1111010100' });
  const { calls, navigations } = await renderScreen(OfficeRankingPane, {
    routes: { 'GET /offices': pageOf(profile) },
  });
  await screen.findByText('1 listing');
  fireEvent.press(screen.getByText('Staff'));
  fireEvent.press(await screen.findByText('1 listing · 11 years'));
  expect(calls.at(-1).params).toEqual({
    dongCode: '1111010100',
    sort: 'staff',
  });
  expect(navigations).toEqual([{ name: 'Office', params: { officeId: 3 } }]);
});

test("an office's profile has its listings, and dials its number", async () => {
  Linking.openURL.mockResolvedValue();
  await renderScreen(OfficeScreen, {
    params: { officeId: 3 },
    routes: { 'GET /offices/3': profile, 'GET /listings': pageOf(listing) },
  });
  await screen.findByText('한빛마을');
  fireEvent.press(screen.getByText('Contact office'));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:021234567');
});
