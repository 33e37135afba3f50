import { refreshUser } from '../../services/account';
import { api } from '../../services/api';

export const fetchOwnOffice = ({ signal }) =>
  api.get('/offices/mine', { signal });

export const editOwnOffice = form => api.put('/offices/mine', form);

// These two change the user's role.
export const applyForOffice = form =>
  api.post('/offices/apply', form).then(refreshUser);

export const removeOwnOffice = () =>
  api.delete('/offices/mine').then(refreshUser);
