import { useLastRegion } from '../stores/lastRegion';
import { useSession } from '../stores/session';
import { forgetCachedAnswers } from './queryCache';

const forgetPerson = () => {
  useLastRegion.setState(useLastRegion.getInitialState());
  return forgetCachedAnswers();
};

export const beginSession = async ({ token, user }) => {
  const previous = useSession.getState().user;
  useSession.setState({ token, user });
  if (previous && previous.id !== user.id) {
    await forgetPerson();
  }
};

export const endSession = async () => {
  if (useSession.getState().token) {
    useSession.setState({ token: null, user: null });
    await forgetPerson();
  }
};
