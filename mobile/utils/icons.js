import { getDocumentCategory } from '@embossa/domain/catalog.js';

const DOCUMENT_ICONS = {
  'Power of Attorney': 'key-outline',
  Deed: 'home-outline',
  Affidavit: 'reader-outline',
  'Loan Package': 'documents-outline',
  Other: 'create-outline',
};

export const MODE_ICONS = { mobile: 'car-outline', in_person: 'business-outline' };

export const getDocumentIcon = (documentType) => DOCUMENT_ICONS[getDocumentCategory(documentType)];

export const getFileIcon = ({ mime }) => (mime.startsWith('image/') ? 'image' : 'document-text');
