import { toIsoString } from '@embossa/domain/instants.js';

const presentFile = ({ id, name, sizeBytes, mime, uploadedAt }) => ({
  id,
  name,
  sizeBytes,
  mime,
  uploadedAt: toIsoString(uploadedAt),
});

export const presentDocument = (document, { publicUrl }) => ({
  ...presentFile(document),
  jobId: document.jobId,
  uploaderId: document.uploaderId,
  url: `${publicUrl}/api/documents/${document.id}/file`,
});

export const presentCredential = (credential, { publicUrl }) => ({
  ...presentFile(credential),
  kind: credential.kind,
  expiry: credential.expiry,
  url: `${publicUrl}/api/me/credentials/${credential.id}/file`,
});
