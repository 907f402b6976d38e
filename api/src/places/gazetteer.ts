import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Pin } from '@rigyard/core';

export interface Place extends Pin {
  name: string;
  state: string;
  countryCode: string;
}

const FILE = join(__dirname, '../../data/towns.tsv.gz');
const NEWLINE = 10;

/**
 * The world's towns, largest first, from GeoNames (CC BY 4.0). They stay one 6 MB buffer of lines
 * and are searched in place, since as objects they would take ten times that.
 */
export class Gazetteer {
  private constructor(private readonly lines: Buffer) {}

  static async load(): Promise<Gazetteer> {
    return new Gazetteer(await promisify(gunzip)(await readFile(FILE)));
  }

  /** Those whose `townKey` starts with `prefix`. A tab at its end asks for the whole name. */
  *startingWith(prefix: string): Generator<Place> {
    const needle = Buffer.from(`\n${prefix}`);
    for (let at = this.lines.indexOf(needle); at >= 0; at = this.lines.indexOf(needle, at + 1)) {
      const end = this.lines.indexOf(NEWLINE, at + 1);
      if (end < 0) return;
      const [, name = '', state = '', countryCode = '', latitude, longitude] = this.lines
        .toString('utf8', at + 1, end)
        .split('\t');
      yield { name, state, countryCode, latitude: Number(latitude), longitude: Number(longitude) };
    }
  }
}
