import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { useSession } from '../../stores/session';
import { refusal } from '../../testing/answerCalls';
import { renderScreen } from '../../testing/renderScreen';
import AccountScreen from './AccountScreen';
import PasswordChangeScreen from './PasswordChangeScreen';
import SignInScreen from './SignInScreen';

const user = {
  id: 'u1',
  email: 'sky@example.com',
  displayName: '김하늘',
  role: 'agent',
};
const press = name => userEvent.press(screen.getByRole('button', { name }));
const enter = (label, text) =>
  userEvent.paste(screen.getByLabelText(label), text);

test('the Account tab shows the role and leads to the saved things', async () => {
  const { navigations } = await renderScreen(AccountScreen, { user });
  expect(screen.getByText('Agent')).toBeOnTheScreen();
  for (const name of [
    'Saved filters',
    'Jeonse history',
    'Agent office application',
  ]) {
    fireEvent.press(screen.getByRole('button', { name }));
  }
  expect(navigations.map(({ name }) => name)).toEqual([
    'SavedFilters',
    'JeonseHistory',
    'OfficeApplication',
  ]);
});

test('offline, a person can sign out but not delete the account', async () => {
  await renderScreen(AccountScreen, { user, offline: true });
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  await press('Sign out');
  expect(await screen.findByText('Guest')).toBeOnTheScreen();
  expect(useSession.getState().token).toBeNull();
});

test('signing in sends a tidied email and keeps the token', async () => {
  const { calls } = await renderScreen(SignInScreen, {
    routes: { 'POST /auth/signin': { token: 'fresh', user } },
  });
  await enter('Email', ' Sky@Example.com ');
  await enter('Password', 'long enough');
  await press('Sign in');
  await waitFor(() => expect(useSession.getState().token).toBe('fresh'));
  expect(calls.at(-1).body).toEqual({
    email: user.email,
    password: 'long enough',
  });
});

test('a wrong current password is reported in Korean', async () => {
  await renderScreen(PasswordChangeScreen, {
    user,
    language: 'ko',
    routes: {
      'PUT /account/password': refusal(400, { code: 'wrong_password' }),
    },
  });
  await enter('현재 비밀번호', 'not this one');
  await enter('새 비밀번호', 'long enough');
  await press('저장');
  expect(
    await screen.findByText('현재 비밀번호가 맞지 않아요'),
  ).toBeOnTheScreen();
});
