import { api } from './client.js';

export const listChats = (params) => api.get('/me/chats', { params });
export const listMessages = (jobId, params) => api.get(`/jobs/${jobId}/messages`, { params });
export const listNotifications = (params) => api.get('/me/notifications', { params });
export const markNotificationsRead = (selection) => api.post('/me/notifications/read', selection);
