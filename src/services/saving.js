import { ensureSignedIn } from '../stores/session';
import { apiFailure } from './api';
import { queryClient } from './queryCache';

// These refusals mean that the record changed since the screen showed it.
const OUTDATED_STATUSES = [404, 409];

// Every save asks a guest to sign in first, and reloads what is on screen after.
export const runSave = async work => {
  if (!(await ensureSignedIn())) {
    throw apiFailure({ code: 'sign_in_needed' });
  }
  try {
    const result = await work();
    queryClient.invalidateQueries();
    return result;
  } catch (error) {
    if (OUTDATED_STATUSES.includes(error.status)) {
      queryClient.invalidateQueries();
    }
    throw error;
  }
};
