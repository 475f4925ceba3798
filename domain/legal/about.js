import { NO_LEGAL_ADVICE_SECTION } from './terms.js';

export const about = {
  title: 'About',
  summary: 'Embossa connects people who need a notarization with commissioned notaries nearby.',
  sections: [
    {
      heading: 'How it works',
      paragraphs: [
        "Post what needs notarizing, where and when. Compare offers, pay in the app, and follow the job until it is done. The name comes from the embosser that presses a notary's seal into paper.",
      ],
    },
    NO_LEGAL_ADVICE_SECTION,
    {
      heading: 'Data credits',
      paragraphs: [
        'ZIP code locations are from GeoNames (CC BY 4.0) and the US Census Bureau. Distances are measured from the center of a ZIP code, so they are approximate.',
        'Time zones are from timezone-boundary-builder, © OpenStreetMap contributors (ODbL).',
      ],
    },
  ],
};
