import { DISPUTE_HOURS, FREE_CANCELLATION_HOURS, PLATFORM_FEE_PERCENT } from '../limits.js';

export const NO_LEGAL_ADVICE_SECTION = {
  heading: 'No legal advice',
  paragraphs: [
    'Embossa gives no legal advice. Notaries stay responsible for following the laws of the jurisdiction that commissioned them. Ask a lawyer which document or notarial act you need.',
  ],
};

export const terms = {
  title: 'Terms',
  summary:
    'Embossa is a marketplace. Clients book independent notaries, and we hold the payment until the signing is done.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'You must be 18 or older and give your real name and your own US phone number. An account is either a client or a notary. By creating one you agree to these terms.',
      ],
    },
    NO_LEGAL_ADVICE_SECTION,
    {
      heading: 'Notaries',
      paragraphs: [
        'Notaries work for themselves. They set their own prices, keep within the fee limits of their state, and decide whether a notarization can lawfully go ahead.',
        `"On file" means that a notary has uploaded a document. Embossa doesn't check it. You can look a commission up with the state that issued it.`,
      ],
    },
    {
      heading: 'Paying',
      paragraphs: [
        `Posting is free. When you accept an offer, its price plus a ${PLATFORM_FEE_PERCENT}% platform fee is held on your card, and charged when the signing is complete. The notary receives the whole price once the time for a dispute has passed.`,
      ],
    },
    {
      heading: 'Cancelling',
      paragraphs: [
        `Cancel more than ${FREE_CANCELLATION_HOURS} hours before your time window starts and everything comes back. After that, everything but the platform fee comes back.`,
        "If the notary cancels or doesn't come, everything comes back. If a signer is absent, has no ID, or is unwilling or unable to sign, the price comes back and the fee is kept.",
      ],
    },
    {
      heading: 'Disputes',
      paragraphs: [
        `You can dispute a signing from its receipt for ${DISPUTE_HOURS} hours after it ends or after the appointment, whichever is later. We then refund it or let the charge stand.`,
      ],
    },
    {
      heading: 'Conduct',
      paragraphs: [
        'Fraud, harassment and objectionable content are not tolerated. You can report a job, profile, review or message, and block anyone. We may suspend an account that breaks these terms, which cancels its jobs with a full refund.',
      ],
    },
  ],
};
