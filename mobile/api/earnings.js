import { api } from './client.js';

export const getEarnings = () => api.get('/me/earnings');
export const listPayouts = (params) => api.get('/me/payouts', { params });
export const getPayoutAccount = () => api.get('/me/payout-account');
export const startPayoutSetup = () => api.post('/me/payout-account');
