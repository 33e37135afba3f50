import { api, query } from './api';

const tableUrl = name => `/operator/rate-tables/${name}`;

export const ratesQuery = query('/rate-tables');

export const editionsQuery = name => query(tableUrl(name));

export const saveEdition = (name, edition) => api.post(tableUrl(name), edition);

export const withdrawEdition = ({ name, id }) =>
  api.delete(`${tableUrl(name)}/${id}`);

export const regionsQuery = parent => query('/regions', { parent });
