import { useSession } from '../hooks/useSession';
import { api, endSession, pagedQuery } from './api';

export const signIn = async form =>
  useSession.setState(await api.post('/operator/signin', form));

export const signOut = () =>
  api.post('/operator/signout', {}).finally(endSession);

export const issueResetCode = form =>
  api.post('/operator/password-resets', form);

export const actionLogQuery = pagedQuery('/operator/log');
