import { inputsOf } from '../../domain/jeonseForm';
import { api } from './api';

export const searchAddresses = (q, { signal }) =>
  api.get('/addresses', { params: { q }, signal });

export const fetchAssessedAreas = (addressKey, { signal }) =>
  api.get('/assessed-price/areas', { params: { addressKey }, signal });

export const fetchAssessedUnits = ({ addressKey, areaM2 }, { signal }) =>
  api.get('/assessed-price/units', { params: { addressKey, areaM2 }, signal });

export const previewJeonseCheck = check =>
  api.post('/jeonse-checks/preview', inputsOf(check));

export const saveJeonseCheck = (check, replacedId) =>
  replacedId
    ? api.put(`/jeonse-checks/${replacedId}`, inputsOf(check))
    : api.post('/jeonse-checks', inputsOf(check));

export const fetchJeonseChecks = ({ cursor, signal }) =>
  api.get('/jeonse-checks', { params: { cursor }, signal });

export const fetchJeonseCheck = (id, { signal }) =>
  api.get(`/jeonse-checks/${id}`, { signal });

export const deleteJeonseCheck = id => api.delete(`/jeonse-checks/${id}`);
