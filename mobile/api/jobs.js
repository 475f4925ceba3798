import { api } from './client.js';

export const listOpenJobs = (params) => api.get('/jobs', { params });
export const listOwnJobs = (params) => api.get('/me/jobs', { params });
export const getJob = (id) => api.get(`/jobs/${id}`);
export const publishJob = (job, idempotencyKey) =>
  api.post('/jobs', job, { headers: { 'Idempotency-Key': idempotencyKey } });
export const reviewJob = (id, review) => api.post(`/jobs/${id}/review`, review);

/** Keyed by lifecycle action. Each resolves to the updated job. */
export const jobActions = {
  edit: (id, body) => api.patch(`/jobs/${id}`, body),
  announceArrival: (id, body) => api.post(`/jobs/${id}/on-my-way`, body),
  start: (id) => api.post(`/jobs/${id}/start`),
  revertStart: (id) => api.post(`/jobs/${id}/not-started`),
  complete: (id, body) => api.post(`/jobs/${id}/complete`, body),
  cancel: (id, body) => api.post(`/jobs/${id}/cancel`, body),
  reportNoShow: (id) => api.post(`/jobs/${id}/no-show`),
  reportIncomplete: (id, body) => api.post(`/jobs/${id}/incomplete`, body),
  proposeTime: (id, body) => api.post(`/jobs/${id}/new-time`, body),
  acceptTime: (id, body) => api.post(`/jobs/${id}/new-time/accept`, body),
  declineTime: (id) => api.post(`/jobs/${id}/new-time/decline`),
  dispute: (id, body) => api.post(`/jobs/${id}/dispute`, body),
};
