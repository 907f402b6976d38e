// Draws the icons, and the mark for the splash and Android's icons: `node mobile/assets/draw.js`.
const path = require('node:path');
const sharp = require('sharp');

// An excavator, kept inside the circle that Android crops icons to.
const EXCAVATOR = `
  <mask id="window">
    <rect width="1024" height="1024" fill="#fff"/>
    <path d="M412 418h58l34 68h-92z"/>
  </mask>
  <g mask="url(#window)" fill="none" stroke="#fff" stroke-width="36" stroke-linejoin="round" stroke-linecap="round">
    <rect x="300" y="612" width="290" height="84" rx="42"/>
    <path d="M318 556V480h70v-84h96l52 104v56z" fill="#fff"/>
    <path d="M530 490l92-164 106 168"/>
    <path d="M728 494c14 62-22 98-84 88z" fill="#fff"/>
  </g>`;

const FULL = '162 162 700 700';
const PADDED = '0 0 1024 1024';

const draw = (name, viewBox, size = 1024) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${EXCAVATOR}</svg>`,
    ),
  )
    .flatten(name !== 'mark' && { background: '#000' })
    .png({ palette: true })
    .toFile(path.join(__dirname, `${name}.png`));

draw('icon', FULL);
draw('mark', PADDED);
for (const size of [180, 192, 512]) draw(`../public/icons/${size}`, FULL, size);
draw('../public/icons/maskable', PADDED, 512);
