import { api } from '../../services/api';

const CHECKED_PER_CALL = 50;

export const fetchOwnListings = (status, { cursor, signal }) =>
  api.get('/listings', { params: { status, cursor }, signal });

export const fetchListingCheck = ({ cursor, signal }) =>
  api.get('/listings/check', {
    params: { cursor, limit: CHECKED_PER_CALL },
    signal,
  });

export const fetchKnownAreas = (complexId, { signal }) =>
  api.get(`/complexes/${complexId}/areas`, { signal });

export const fetchReference = (params, { signal }) =>
  api.get('/listings/reference', { params, signal });

export const createListing = form => api.post('/listings', form);

export const editListing = (id, changes) => api.put(`/listings/${id}`, changes);

export const deleteListing = id => api.delete(`/listings/${id}`);
