import { api } from './client.js';

export const listNotaries = (params) => api.get('/notaries', { params });
export const getNotary = (id) => api.get(`/notaries/${id}`);
export const listReviews = (id, params) => api.get(`/notaries/${id}/reviews`, { params });
export const listCredentials = () => api.get('/me/credentials');
export const removeCredential = (id) => api.delete(`/me/credentials/${id}`);
