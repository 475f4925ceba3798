import { api } from './client.js';

export const makeOffer = (jobId, offer) => api.post(`/jobs/${jobId}/offers`, offer);
export const withdrawOffer = (id) => api.post(`/offers/${id}/withdraw`);
export const acceptOffer = (id) => api.post(`/offers/${id}/accept`);
export const confirmPayment = (id) => api.post(`/payments/${id}/confirm`);
