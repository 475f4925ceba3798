import { api } from './client.js';

export const geocodeAddress = (body) => api.post('/geocode', body);
export const reverseGeocode = (position) => api.post('/geocode/reverse', position);
export const listRecentAddresses = () => api.get('/me/addresses');
export const getPriceGuide = (params) => api.get('/price-guide', { params });
