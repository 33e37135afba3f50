import { api } from './api';

export const fetchFilters = ({ signal }) => api.get('/filters', { signal });

export const createFilter = filter => api.post('/filters', filter);

export const renameFilter = (id, name) => api.put(`/filters/${id}`, { name });

export const deleteFilter = id => api.delete(`/filters/${id}`);
