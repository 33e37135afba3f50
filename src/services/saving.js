import { ensureSignedIn } from '../stores/session';
import { apiFailure } from './api';
import { queryClient } from './queryCache';

// Every save asks a guest to sign in first, and reloads what is on screen after.
export const runSave = async work => {
  if (!(await ensureSignedIn())) {
    throw apiFailure({ code: 'sign_in_needed' });
  }
  const result = await work();
  queryClient.invalidateQueries();
  return result;
};
