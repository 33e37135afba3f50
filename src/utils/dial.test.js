import { Linking } from 'react-native';
import { useOverlays } from '../stores/overlays';
import { dial } from './dial';

const noticeAfterFailure = async hasDialer => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(hasDialer);
  useOverlays.setState({ notice: null });
  await dial('02-123-4567');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:021234567');
  return useOverlays.getState().notice;
};

test('a device with no dialer shows the number', async () => {
  expect((await noticeAfterFailure(false)).message).toContain('02-123-4567');
});

test('cancelling the prompt to call is no failure', async () => {
  expect(await noticeAfterFailure(true)).toBeNull();
});
