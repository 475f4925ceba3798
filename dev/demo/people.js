// Every person is fictional. 555-01xx numbers are reserved for fiction.

const defineClient = (key, displayName, lineNumber, purpose) => ({
  key,
  role: 'client',
  displayName,
  phone: `+151255501${lineNumber}`,
  purpose,
});

const defineNotary = (key, displayName, lineNumber, baseZip, details) => ({
  key,
  role: 'notary',
  displayName,
  phone: `+151255501${lineNumber}`,
  baseZip,
  ...details,
});

export const CLIENTS = [
  defineClient('maya', 'Maya Chen', '01', 'Jobs in every status'),
  defineClient('sam', 'Sam Okafor', '02', 'No jobs yet'),
  defineClient('nora', 'Nora Lindqvist', '03'),
  defineClient('victor', 'Victor Alvarez', '04'),
  defineClient('hannah', 'Hannah Brooks', '05'),
  defineClient('omar', 'Omar Haddad', '06'),
  defineClient('june', 'June Takahashi', '07'),
];

export const NOTARIES = [
  defineNotary('dana', 'Dana Whitlock', '11', '78701', {
    purpose: 'A full agenda and earnings',
    pastJobCount: 26,
    officeAddress: '600 Pecan Row, Suite 210, Austin, TX 78701',
    bio: 'Full-time mobile notary for nine years. I do bedside signings every week, bring my own witnesses and never rush a signer.',
  }),
  defineNotary('theo', 'Theo Brandt', '12', '78758', {
    purpose: 'A 10-mile radius',
    pastJobCount: 6,
    serviceRadiusMiles: 10,
    bio: 'North Austin, evenings and weekends. Former title company closer.',
  }),
  defineNotary('erin', 'Erin Gallagher', '13', '78745', {
    purpose: 'Commission expired yesterday',
    pastJobCount: 3,
    isExpired: true,
    bio: 'South Austin notary with a background in elder care.',
  }),
  defineNotary('luis', 'Luis Orozco', '14', '78741', {
    pastJobCount: 9,
    languages: ['English', 'Spanish'],
    bio: 'Bilingual signing agent. Same-day appointments across East Austin and Del Valle.',
  }),
  defineNotary('priya', 'Priya Nair', '15', '78731', {
    pastJobCount: 5,
    languages: ['English', 'Hindi'],
    officeAddress: '3410 Mesa Crest Dr, Austin, TX 78731',
    bio: 'Paralegal by training. My office has free parking and step-free access.',
  }),
  defineNotary('marcus', 'Marcus Bell', '16', '78702', {
    pastJobCount: 7,
    bio: 'Loan signings are my specialty. I print, scan back and drop off the same day.',
  }),
  defineNotary('linh', 'Linh Tran', '17', '78753', {
    pastJobCount: 4,
    languages: ['English', 'Vietnamese'],
    officeAddress: '910 Copperfield Ln, Austin, TX 78753',
    bio: 'Patient with first-time signers. Walk-ins welcome at my office.',
  }),
  defineNotary('grace', 'Grace Adeyemi', '18', '78664', {
    pastJobCount: 4,
    languages: ['English', 'French'],
    bio: 'Covering Round Rock, Pflugerville and north Austin.',
  }),
  defineNotary('walter', 'Walter Koenig', '19', '78746', {
    pastJobCount: 3,
    serviceRadiusMiles: 40,
    bio: 'Retired bank officer. Happy to drive out to the Hill Country.',
  }),
  defineNotary('sofia', 'Sofía Marín', '20', '78748', {
    pastJobCount: 3,
    languages: ['English', 'Spanish', 'Portuguese'],
    bio: 'Early mornings and late evenings, seven days a week.',
  }),
  defineNotary('ben', 'Ben Sutter', '21', '78613', {
    pastJobCount: 2,
    languages: ['English', 'American Sign Language'],
    bio: 'Based in Cedar Park and fluent in ASL.',
  }),
  defineNotary('amira', 'Amira Saleh', '22', '78723', {
    pastJobCount: 0,
    languages: ['English', 'Arabic'],
    bio: 'Newly commissioned, and free most afternoons.',
  }),
];

export const TEST_LOGINS = [...CLIENTS, ...NOTARIES].filter(({ purpose }) => purpose);
