const { posix } = require('node:path');
const { StringDecoder } = require('node:string_decoder');
const { unzipSync } = require('fflate');
const { SaxesParser } = require('saxes');
const { allowanceOf, checkMemory } = require('../../common/child-side');

const CHUNK = 64 * 1024;

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

/** The XML files in a workbook's zip. None is held as a tree, which would take many times its size. */
class Parts {
  constructor(file, mostBytes) {
    this.file = file;
    this.spend = allowanceOf(mostBytes);
  }

  /** Calls `open[element](attributes)` and `close[element](text)`. A missing part has no elements. */
  read(path, open, close = {}) {
    const filter = ({ name, originalSize }) => name === path && this.spend(originalSize);
    const bytes = unzipSync(this.file, { filter })[path];
    if (!bytes) return;
    const [parser, decoder] = [new SaxesParser({ position: false }), new StringDecoder()];
    let text = '';
    parser.on('opentag', ({ name, attributes }) => {
      text = '';
      open[withoutPrefix(name)]?.(attributes);
    });
    parser.on('text', (more) => (text += more));
    parser.on('cdata', (more) => (text += more));
    parser.on('closetag', ({ name }) => close[withoutPrefix(name)]?.(text));
    for (let from = 0; from < bytes.length; from += CHUNK) {
      parser.write(decoder.write(bytes.subarray(from, from + CHUNK)));
      checkMemory();
    }
    parser.close();
  }

  /** The parts that this one refers to. */
  relatedTo(path) {
    const { dir, base } = posix.parse(path);
    const related = [];
    this.read(posix.join(dir, '_rels', `${base}.rels`), {
      Relationship: ({ Id, Type, Target }) =>
        related.push({
          id: Id,
          kind: posix.basename(Type),
          path: posix.resolve('/', dir, Target).slice(1),
        }),
    });
    return related;
  }
}

/** Joins the runs of a shared or inline string, without the reading aids of Japanese text. */
function stringReader() {
  let [runs, isReadingAid] = ['', false];
  return {
    open: { rPh: () => (isReadingAid = true) },
    close: { rPh: () => (isReadingAid = false), t: (text) => isReadingAid || (runs += text) },
    take() {
      const text = runs.replace(/_x([0-9A-F]{4})_/gi, (_, code) =>
        String.fromCharCode(parseInt(code, 16)),
      );
      runs = '';
      return text;
    },
  };
}

const isOn = (flag) => flag === '1' || flag === 'true';

module.exports = { isOn, Parts, stringReader, withoutPrefix };
