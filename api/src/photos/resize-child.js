// Gives an image file as upright JPEGs without metadata, or says why not. See `runChild`.
const { serialize } = require('node:v8');
const sharp = require('sharp');

const [path, ...numbers] = process.argv.slice(2);
const [mostPixels, fullSize, smallSize] = numbers.map(Number);

// Drawings and libvips's own files are no photos, and are unsafe to parse.
sharp.block({ operation: ['VipsForeignLoadSvg', 'VipsForeignLoadVips'] });

// Unless asked to keep it, sharp writes no metadata.
const toJpeg = (image, longSide) =>
  sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

async function resize() {
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata();
  if (width * height > mostPixels) return 'too large';
  const full = await toJpeg(path, fullSize);
  return { full, small: await toJpeg(full, smallSize) };
}

resize()
  .catch(() => 'unreadable')
  .then((result) => process.stdout.write(serialize(result)));
