import { api } from './client.js';

export const getAccount = () => api.get('/me');
export const getCounts = () => api.get('/me/counts');
export const getOperator = () => api.get('/operator');
export const updateAccount = (changes) => api.patch('/me', changes);
export const changeContact = (contact) =>
  api.put(contact.phone ? '/me/phone' : '/me/email', contact);
export const removeEmail = () => api.delete('/me/email');
export const removePhoto = () => api.delete('/me/photo');
export const eraseAccount = (options) => api.delete('/me', { data: options });
export const requestDeletion = (options) => api.post('/me/deletion-request', options);
export const undoDeletionRequest = () => api.delete('/me/deletion-request');
