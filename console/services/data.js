import { api, pagedQuery, query } from './api';

export const statusQuery = query('/status');

export const dataSetsQuery = query('/operator/data-sets');

export const loadsQuery = pagedQuery('/operator/loads');

export const jobsQuery = task => query('/operator/jobs', { task });

export const uploadFiles = ({ files, type, signal, onUploadProgress }) =>
  api.postForm(
    '/operator/uploads',
    { files },
    { params: { type }, timeout: 0, signal, onUploadProgress },
  );

export const removeLoad = id => api.delete(`/operator/loads/${id}`);

export const fetchRejectedRows = id =>
  api.get(`/operator/loads/${id}/rejected-rows`, { responseType: 'blob' });

// With no search words, the complexes that have no position.
export const complexesQuery = q =>
  q
    ? pagedQuery('/complexes', { q })
    : pagedQuery('/operator/unplaced-complexes');

export const placeComplex = (id, position) =>
  api.put(`/operator/complexes/${id}/position`, position);

export const backdropQuery = query('/map/backdrop');

export const placesQuery = q => query('/map/places', { q, limit: 1 });
