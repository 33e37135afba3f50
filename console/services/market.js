import { api, pagedQuery, query } from './api';

export const officesQuery = filter => pagedQuery('/operator/offices', filter);

export const waitingOfficeQuery = query('/operator/offices', {
  state: 'pending',
  limit: 1,
});

// `decision` is verify, reject or revoke.
export const decideOffice = (id, decision, form) =>
  api.post(`/operator/offices/${id}/${decision}`, form);

export const correctOffice = (id, form) =>
  api.put(`/operator/offices/${id}`, form);

export const listingsQuery = filter => pagedQuery('/operator/listings', filter);

export const setListingHidden = (id, hidden) =>
  api.post(`/operator/listings/${id}/${hidden ? 'hide' : 'unhide'}`, {});
