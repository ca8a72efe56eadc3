import type { Pixels } from '../pixels';
import sharp from 'sharp';

const HEIGHT = 640;
/** Each person has this much of the wall to stand before. */
const BAY = 120;
const SHIRTS = ['#b23a48', '#2f6690', '#e0a030', '#3a7d44', '#e8e4da', '#6b4e9b', '#22313f'];
const SKINS = ['#c68a62', '#a86f48', '#e0ac86'];

function person(index: number): string {
  const shirt = SHIRTS[index % SHIRTS.length];
  const skin = SKINS[index % SKINS.length];
  const place = `translate(${BAY * (index + 0.5)} ${250 + ((index * 37) % 70)}) scale(0.6)`;
  return `<g transform="${place}" stroke-linecap="round" stroke-linejoin="round" fill="none">
    <path d="M-18 190-24 270-25 350M18 190 24 268 30 350" stroke="#2b3448" stroke-width="33"/>
    <path d="M-25 368h-14M30 368h14" stroke="#15120f" stroke-width="18"/>
    <path d="M0 40v25M-54 125-56 195M54 125 60 192" stroke="${skin}" stroke-width="18"/>
    <path d="M-38 76-53 122M38 76 53 122" stroke="${shirt}" stroke-width="24"/>
    <path d="M-40 66Q0 52 40 66L36 190H-36z" fill="${shirt}"/>
    <ellipse cy="16" rx="23" ry="22" fill="#1d1512"/>
    <ellipse cy="28" rx="19" ry="23" fill="${skin}"/>
    <path d="M-10 23h5M5 23h5M-5 40q5 3 10 0" stroke="#3a2218" stroke-width="3"/>
  </g>`;
}

function poster(index: number): string {
  const [x, y] = [BAY * index + ((index * 71) % 60), 20 + ((index * 47) % 130)];
  const fill = SHIRTS[(index + 3) % SHIRTS.length];
  return `<rect x="${x}" y="${y}" width="${30 + ((index * 23) % 50)}" height="64" fill="${fill}"/>`;
}

/** A row of drawn people whom the model can find. Four fill one upright view. */
export async function drawRoom(people: number): Promise<Pixels> {
  const width = people * BAY;
  const each = (draw: (index: number) => string): string =>
    Array.from({ length: people }, (_, index) => draw(index)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#b9ad9a"/>
    <rect y="450" width="100%" height="100%" fill="#7a6248"/>
    ${each(poster)}${each(person)}
  </svg>`;
  const data = await sharp(Buffer.from(svg)).blur(1.2).removeAlpha().raw().toBuffer();
  return { data, width, height: HEIGHT, format: 'RGB' };
}
