import {
  DELETION_DEADLINE_DAYS,
  DELETION_UNDO_DAYS,
  DISPUTED_CHAT_RETENTION_DAYS,
  SESSION_IDLE_DAYS,
} from '../limits.js';

export const privacyPolicy = {
  title: 'Privacy Policy',
  summary:
    'Embossa keeps what it needs to arrange your signing, shows it only to the people involved, and never sells it.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'Your name, phone number and role, plus a photo and an email address if you add them. If you allow notifications, a token for your device.',
        'The jobs you post, with their address and times, and your offers, messages, documents, reviews and reports.',
        'For notaries: your commission, credential documents, service area, office address and a reference to your payout account.',
        'The amount and date of each payment. Card details go straight to the payment provider. Neither Embossa nor the notary sees them.',
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        'Anyone can see the document type, city, ZIP code, time, number of signers, language and budget of an open job. Notaries also see its notes and your first name.',
        'Only the notary you accept sees the street, arrival details and documents, and loses that access if the job is cancelled.',
        "A notary's name, photo, bio, languages, commission, area and reviews are public. A review shows the client's first name. Credential documents open only for their owner.",
        'Your phone number and email address are never shown to another user. Our support staff read reported content, and the chat of a job that they have to settle.',
      ],
    },
    {
      heading: 'Location',
      paragraphs: [
        "If you allow it, the app sends your location to our server to find what is nearby. We don't store it, show it to anyone or follow you in the background. A ZIP code works instead. Location data inside photos is removed when you upload them.",
      ],
    },
    {
      heading: 'Texts and email',
      paragraphs: [
        'We send sign-in codes, and urgent news about your jobs while the app is closed. Our text and mail carriers handle them on the way. You can turn the news off under Profile, Alerts. There is no advertising or tracking in Embossa.',
      ],
    },
    {
      heading: 'Security',
      paragraphs: [
        `Everything between the app and our server is encrypted. You are signed out after ${SESSION_IDLE_DAYS} days without use, and signing out clears what the app saved on your phone.`,
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        '"Delete account" in Profile removes your profile, files, messages, review texts, addresses and notes at once. It is unavailable while you have a scheduled or in-progress job.',
        `"Request data deletion" does the same within ${DELETION_DEADLINE_DAYS} days, and you can undo it for ${DELETION_UNDO_DAYS} days.`,
        `Amounts and dates stay for accounting, without your name. A notary's payout account stays on record until the last payout is sent. The chat of a disputed job stays until the ruling, for ${DISPUTED_CHAT_RETENTION_DAYS} days at most.`,
      ],
    },
  ],
};
