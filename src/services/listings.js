import { api } from './api';

export const fetchListing = (id, { signal }) =>
  api.get(`/listings/${id}`, { signal });

// `owner` is `{ officeId }` or `{ complexId }`.
export const fetchListings = (owner, { cursor, signal }) =>
  api.get('/listings', { params: { ...owner, cursor }, signal });
