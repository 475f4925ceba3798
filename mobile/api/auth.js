import { api, getAuthHeaders } from './client.js';

export const sendCode = (recipient) => api.post('/auth/codes', recipient);
export const signUp = (details) => api.post('/auth/sign-up', details);
export const signIn = (credentials) => api.post('/auth/sign-in', credentials);
export const signOut = (token) =>
  api.post('/auth/sign-out', undefined, { headers: getAuthHeaders(token) });
