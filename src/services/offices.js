import { api } from './api';

export const fetchOffice = (id, { signal }) =>
  api.get(`/offices/${id}`, { signal });
