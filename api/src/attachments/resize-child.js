// Gives an image file as upright JPEGs without metadata. See `runChild`.
const { serialize } = require('node:v8');
const sharp = require('sharp');
const { answerParent, refuse } = require('../common/child-side');

// Drawings and libvips's own files are no photos, and are unsafe to parse.
sharp.block({ operation: ['VipsForeignLoadSvg', 'VipsForeignLoadVips'] });
sharp.cache(false);

// Unless asked to keep it, sharp writes no metadata.
const toJpeg = (image, longSide) =>
  sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

/** Most images are decoded a few rows at a time, but a progressive or interlaced one is held whole. */
function bytesHeld({ format, width, height, channels, depth, isProgressive, chromaSubsampling }) {
  if (!isProgressive) return 0;
  const samples = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  return width * height * samples * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
}

answerParent(async ({ path, mostPixels, mostHeld, fullSize, smallSize }) => {
  const header = await sharp(path, { limitInputPixels: false }).metadata();
  if (header.width * header.height > mostPixels || bytesHeld(header) > mostHeld) {
    refuse('too large');
  }
  const full = await toJpeg(path, fullSize);
  return serialize({ full, small: await toJpeg(full, smallSize) });
});
