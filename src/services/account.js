import { useSession } from '../stores/session';
import { api } from './api';

export const refreshUser = async () => {
  const user = await api.get('/account', { quiet: true });
  if (user.id === useSession.getState().user?.id) {
    useSession.setState({ user });
  }
  return user;
};
