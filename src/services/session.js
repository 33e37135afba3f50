import { useSession } from '../stores/session';
import { forgetCachedAnswers } from './queryCache';

export const beginSession = async ({ token, user }) => {
  const previous = useSession.getState().user;
  useSession.setState({ token, user });
  if (previous && previous.id !== user.id) {
    await forgetCachedAnswers();
  }
};

export const endSession = async () => {
  if (useSession.getState().token) {
    useSession.setState({ token: null, user: null });
    await forgetCachedAnswers();
  }
};
