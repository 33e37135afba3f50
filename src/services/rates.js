import { api } from './api';

export const fetchRates = ({ signal }) => api.get('/rate-tables', { signal });
