import { api } from '../../services/api';

export const fetchOpenRequests = ({ cursor, signal }) =>
  api.get('/requests', { params: { scope: 'open', cursor }, signal });

export const fetchCandidates = (requestId, { cursor, signal }) =>
  api.get(`/requests/${requestId}/listings`, { params: { cursor }, signal });

export const fetchSentProposals = ({ cursor, signal }) =>
  api.get('/proposals', { params: { scope: 'sent', cursor }, signal });

export const sendProposal = form => api.post('/proposals', form);

export const withdrawProposal = id => api.delete(`/proposals/${id}`);
