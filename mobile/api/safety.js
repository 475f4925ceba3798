import { api } from './client.js';

export const createReport = (report) => api.post('/reports', report);
export const listBlockedUsers = () => api.get('/me/blocks');
export const blockUser = (block) => api.post('/me/blocks', block);
export const unblockUser = (id) => api.delete(`/me/blocks/${id}`);
