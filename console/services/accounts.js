import { useSession } from '../hooks/useSession';
import { api, endSession, pagedQuery } from './api';

export const signIn = async form => {
  const { token } = await api.post('/operator/signin', form);
  useSession.setState({ token, expired: false });
};

export const signOut = () =>
  api.post('/operator/signout', {}).finally(endSession);

export const issueResetCode = form =>
  api.post('/operator/password-resets', form);

export const actionLogQuery = pagedQuery('/operator/log');
