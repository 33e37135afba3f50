import { useSession } from '../stores/session';
import { api } from './api';
import { beginSession, endSession } from './session';

const leave = () => {
  useSession.setState(({ signOuts }) => ({ signOuts: signOuts + 1 }));
  return endSession();
};

export const signIn = form => api.post('/auth/signin', form).then(beginSession);

export const signUp = form => api.post('/auth/signup', form).then(beginSession);

export const resetPassword = form =>
  api.post('/auth/reset', form).then(beginSession);

export const changePassword = form => api.put('/account/password', form);

// The phone is cleared at once, even when the server is slow or cannot be told.
export const signOut = () => {
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  return Promise.allSettled([
    api.post('/auth/signout', {}, { quiet: true, headers }),
    leave(),
  ]);
};

export const deleteAccount = () => api.delete('/account').then(leave);

export const refreshUser = async () => {
  const user = await api.get('/account', { quiet: true });
  if (user.id === useSession.getState().user?.id) {
    useSession.setState({ user });
  }
  return user;
};
