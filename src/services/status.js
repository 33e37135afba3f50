import { api } from './api';

export const fetchStatus = () => api.get('/status', { quiet: true });
