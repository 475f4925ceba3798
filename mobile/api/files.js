import { api, buildApiUrl, getAuthHeaders, reportFailure } from './client.js';

// File bodies go through the device's `files` service, which streams them outside JavaScript.

async function sendUpload(files, method, path, options) {
  const headers = getAuthHeaders();
  const { status, body } = await files
    .uploadFile({ ...options, method, url: buildApiUrl(path), headers })
    .catch(() => ({}));
  if (status >= 200 && status < 300) return body;
  throw reportFailure({ status, body, authorization: headers.Authorization });
}

export const uploadDocument = (files, jobId, options) =>
  sendUpload(files, 'POST', `/jobs/${jobId}/documents`, options);
export const uploadCredential = (files, options) =>
  sendUpload(files, 'POST', '/me/credentials', options);
export const uploadPhoto = (files, options) => sendUpload(files, 'PUT', '/me/photo', options);
export const removeDocument = (id) => api.delete(`/documents/${id}`);
export const shareFile = (files, { url, name, mime }) =>
  files.shareFile({ url, name, mime, headers: getAuthHeaders() });

export const describeCalendarFile = (jobId) => ({
  url: buildApiUrl(`/jobs/${jobId}/calendar.ics`),
  name: 'signing.ics',
  mime: 'text/calendar',
});

export const describeEarningsFile = (year) => ({
  url: buildApiUrl(`/me/earnings.csv?year=${year}`),
  name: `embossa-earnings-${year}.csv`,
  mime: 'text/csv',
});
