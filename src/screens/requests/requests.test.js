import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { office, pageOf, proposal, request } from '../../testing/marketRecords';
import { renderScreen } from '../../testing/renderScreen';
import MyRequestsPane from './MyRequestsPane';
import RequestFormScreen from './RequestFormScreen';
import RequestProposalsScreen from './RequestProposalsScreen';

const user = { id: 'seeker', role: 'seeker' };

const renderProposal = fields =>
  renderScreen(RequestProposalsScreen, {
    user,
    params: { requestId: request.id },
    routes: { 'GET /proposals': pageOf({ ...proposal, ...fields }) },
  });

test('a matched request dials the office that was accepted', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const matched = {
    ...request,
    status: 'matched',
    proposalCount: 1,
    proposals: [{ ...proposal, status: 'accepted' }],
  };
  await renderScreen(MyRequestsPane, {
    user,
    routes: { 'GET /requests': pageOf(matched) },
  });
  fireEvent.press(await screen.findByLabelText('Contact office'));
  expect(openURL).toHaveBeenCalledWith('tel:021234567');
});

test('a proposal whose listing has gone cannot be accepted', async () => {
  await renderProposal({ available: false });
  await screen.findByText('This listing is no longer available.');
  expect(screen.queryByLabelText('Accept')).toBeNull();
});

test('a revoked office is warned of, and cannot be called', async () => {
  await renderProposal({
    status: 'accepted',
    listing: null,
    office: { ...office, verified: false, phone: null },
  });
  await screen.findByText(/no longer verified/);
  expect(screen.queryByLabelText('Contact office')).toBeNull();
});

test('a request cannot be sent offline', async () => {
  await renderScreen(RequestFormScreen, { user, offline: true });
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});
