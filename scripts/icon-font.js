// Writes the icon font with only the icons that the app's source names: `node icon-font.js FILE`.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
const [output] = process.argv.slice(2);

const used = ['app', 'components', 'constants', 'hooks', 'lib', 'store']
  .map((folder) => join(__dirname, '../mobile', folder))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .filter((file) => /\.tsx?$/.test(file))
  .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [])
  .filter((word) => Object.hasOwn(glyphs, word))
  .map((name) => String.fromCodePoint(glyphs[name]));

mkdirSync(dirname(output), { recursive: true });
subsetFont(readFileSync(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`)), used.join(''), {
  targetFormat: 'woff2',
}).then((font) => writeFileSync(output, font));
