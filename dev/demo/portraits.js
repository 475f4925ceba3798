import sharp from 'sharp';

const HAIR_SHAPES = {
  short: {
    back: '',
    front: 'M31 42c-3-17 7-25 19-25s22 8 19 25c-2-8-5-11-8-13-7 3-16 3-23 1-4 3-6 7-7 12z',
  },
  long: {
    back: 'M27 44c0-19 9-28 23-28s23 9 23 28c0 12 3 22 3 30H24c0-8 3-18 3-30z',
    front: 'M31 44c-1-16 7-24 19-24s20 8 19 24c-7-3-13-9-15-15-4 7-13 12-23 15z',
  },
  bun: {
    back: 'M40 16a10 9 0 1 1 20 0 10 9 0 1 1-20 0z',
    front: 'M31 44c-2-17 7-25 19-25s21 8 19 25c-3-9-10-14-19-15-9 1-16 6-19 15z',
  },
  curly: {
    back: 'M22 38a28 26 0 1 1 56 0 28 24 0 1 1-56 0z',
    front: 'M31 40c0-13 8-20 19-20s19 7 19 20c-4-7-11-10-19-10s-15 3-19 10z',
  },
};

// Hair shape, then the colors of hair, skin, jacket and background.
const PORTRAITS = {
  maya: ['long', '#1B1B22', '#F0C9A4', '#0F766E', '#E0F5F2'],
  dana: ['long', '#6B3A1E', '#F3CDB0', '#1E3A6E', '#DDD6FE'],
  theo: ['short', '#B98A44', '#F5D3B8', '#334155', '#CFE0FF'],
  erin: ['bun', '#B4491F', '#F8DCC6', '#14532D', '#FCE7C8'],
  luis: ['short', '#20160F', '#C98F62', '#1A56DB', '#C6EDE6'],
  priya: ['long', '#14100E', '#B9794C', '#9D174D', '#FCE7C8'],
  marcus: ['short', '#120D0A', '#7A4A2B', '#0E1D3B', '#FDE0B8'],
  linh: ['bun', '#17151A', '#EBC49B', '#6D28D9', '#CFE0FF'],
  grace: ['curly', '#150F0C', '#6E4226', '#B45309', '#C6EDE6'],
  walter: ['short', '#C9CDD4', '#EFC5AB', '#7C2D12', '#B9CCF0'],
  sofia: ['curly', '#4A2A17', '#DBA87F', '#0F766E', '#FBD5D5'],
  ben: ['short', '#5B3B22', '#F1C9A9', '#166534', '#DDD6FE'],
};

export const hasPortrait = (key) => key in PORTRAITS;

export function renderPortrait(key) {
  const [shape, hair, skin, jacket, background] = PORTRAITS[key];
  const { back, front } = HAIR_SHAPES[shape];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="6 4 88 88">
    <rect width="100" height="100" fill="${background}"/>
    <path d="${back}" fill="${hair}"/>
    <path d="M12 100c1-19 14-28 38-28s37 9 38 28z" fill="${jacket}"/>
    <path d="M39 72l11 24 11-24z" fill="#fff"/>
    <path d="M43 58h14v14l-7 8-7-8z" fill="${skin}"/>
    <path d="M43 60h14v7c-4 3-10 3-14 0z" opacity=".12"/>
    <ellipse cx="50" cy="44" rx="18" ry="21" fill="${skin}"/>
    <path d="${front}" fill="${hair}"/>
    <g fill="#1F1720"><circle cx="43" cy="45" r="1.8"/><circle cx="57" cy="45" r="1.8"/></g>
    <path d="M43.500 54c3 6 10 6 13 0z" fill="#fff"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
