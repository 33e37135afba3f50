import { refreshUser } from '../services/account';
import { useUser } from '../stores/session';
import { useApiQuery } from './useApiQuery';

// The signed-in user, read again whenever the screen is shown: an office's
// application or removal changes their role.
export const useFreshUser = () => {
  const user = useUser();
  useApiQuery(['account'], refreshUser, {
    enabled: Boolean(user),
    meta: { persist: false },
  });
  return user;
};
