import { MAX_UPLOAD_FILES, UPLOAD_LIMIT } from '../../domain/operator';
import { api, pagedQuery, query } from './api';

const PART_HEADER_BYTES = 1024;

export const statusQuery = query('/status');

export const dataSetsQuery = query('/operator/data-sets');

export const loadsQuery = pagedQuery('/operator/loads');

export const jobsQuery = task => query('/operator/jobs', { task });

export const uploadFiles = async ({
  files,
  type,
  signal,
  onUploadProgress,
}) => {
  if (files.length > MAX_UPLOAD_FILES) {
    throw new Error(UPLOAD_LIMIT);
  }
  const bytes = files.reduce(
    (sum, { size }) => sum + size + PART_HEADER_BYTES,
    0,
  );
  await api.get('/operator/uploads/room', { params: { bytes }, signal });
  return api.postForm(
    '/operator/uploads',
    { files },
    { params: { type }, timeout: 0, signal, onUploadProgress },
  );
};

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
