import { about } from './about.js';
import { privacyPolicy } from './privacy.js';
import { terms } from './terms.js';

export const LEGAL_DOCUMENTS = { privacy: privacyPolicy, terms, about };

export const buildContactSection = (operator) => ({
  heading: 'Contact',
  paragraphs: [
    `Embossa is run by ${operator.name}. Write to ${operator.email} with any question or request.`,
  ],
});
