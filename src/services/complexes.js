import { api } from './api';

export const searchComplexes = (q, { signal }) =>
  api.get('/complexes', { params: { q }, signal });

export const fetchComplex = (id, { signal }) =>
  api.get(`/complexes/${id}`, { signal });

export const fetchComplexChart = (id, params, { signal }) =>
  api.get(`/complexes/${id}/chart`, { params, signal });

export const fetchComplexDeals = (id, params, { cursor, signal }) =>
  api.get(`/complexes/${id}/deals`, { params: { ...params, cursor }, signal });
