// Writes the web build's fonts with only what the app uses: `node web-fonts.js FOLDER`.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
const [output] = process.argv.slice(2);

async function write(name, font, codePoints, keepFeatures) {
  const whole = readFileSync(require.resolve(font));
  const text = codePoints.map((code) => String.fromCodePoint(code)).join('');
  const subset = await subsetFont(whole, text, { targetFormat: 'woff2', keepFeatures });
  writeFileSync(join(output, name), subset);
}

const icons = Object.fromEntries(
  ['app', 'components', 'constants', 'hooks', 'lib', 'store']
    .map((folder) => join(__dirname, '../mobile', folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [])
    .filter((word) => Object.hasOwn(glyphs, word))
    .map((name) => [name, glyphs[name]]),
);

mkdirSync(output, { recursive: true });
writeFileSync(join(output, 'Ionicons.json'), JSON.stringify(icons));
write('Ionicons.woff2', `${ICONS}/Fonts/Ionicons.ttf`, Object.values(icons), []);

// Every letter stays. Fractions and the other alternate shapes that no style asks for go.
// So do loose accents, or a browser would build ā from them without the table that places them.
const everyLetter = Array.from({ length: 0x10000 }, (_, code) => code).filter(
  (code) => !/\p{M}/u.test(String.fromCodePoint(code)),
);
for (const weight of [400, 600, 800]) {
  const name = `inter-latin-${weight}-normal.woff2`;
  write(name, `@fontsource/inter/files/${name}`, everyLetter, ['calt', 'kern', 'tnum']);
}
