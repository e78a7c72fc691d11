// Draws every icon of the app from the one mark: `node scripts/icons.js`.
import { join } from 'node:path';

import sharp from 'sharp';

const ASSETS = join(import.meta.dirname, '../mobile/assets');
const VIOLET = '#6c5ce7';
const WHITE = '#ffffff';

/** `share` is how much of the picture's side the clock takes. */
const ICONS = [
  { name: 'icon', side: 1024, share: 0.7, ground: 'solid' },
  // Android may crop all but a circle of 66 in 108.
  { name: 'adaptive-icon', side: 1024, share: 0.48 },
  { name: 'splash-icon', side: 1024, share: 0.72, ground: 'tile' },
  { name: 'favicon', side: 48, share: 0.84, ground: 'tile' },
  // Android uses only the shape of this one.
  { name: 'notification-icon', side: 96, share: 0.9, ink: WHITE },
  { name: 'mark', side: 144, share: 0.98 },
];

/** A clock at seven, 100 across, around the origin. */
const clock = (ink) => `
  <g fill="none" stroke="${ink}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
    <circle r="45.5"/>
    <path d="M0 -29V0L-11.5 19.9"/>
  </g>`;

const draw = ({ side, share, ground, ink = VIOLET }) => {
  const tile = `<rect width="${side}" height="${side}" rx="${side * 0.26}" fill="${WHITE}"/>`;
  const picture = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">
      ${ground === 'tile' ? tile : ''}
      <g transform="translate(${side / 2} ${side / 2}) scale(${(side * share) / 100})">${clock(ink)}</g>
    </svg>`),
  );
  // The App Store refuses an icon that has an alpha channel.
  return ground === 'solid' ? picture.flatten({ background: WHITE }) : picture;
};

await Promise.all(ICONS.map((icon) => draw(icon).toFile(join(ASSETS, `${icon.name}.png`))));
