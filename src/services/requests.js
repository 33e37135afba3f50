import { api } from './api';

export const fetchOwnRequests = ({ cursor, signal }) =>
  api.get('/requests', { params: { scope: 'mine', cursor }, signal });

export const createRequest = form => api.post('/requests', form);

export const closeRequest = id =>
  api.put(`/requests/${id}`, { status: 'closed' });

export const deleteRequest = id => api.delete(`/requests/${id}`);

export const fetchProposals = (requestId, { cursor, signal }) =>
  api.get('/proposals', {
    params: { scope: 'received', requestId, cursor },
    signal,
  });

export const answerProposal = (id, status) =>
  api.put(`/proposals/${id}`, { status });
