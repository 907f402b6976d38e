import { Injectable } from '@nestjs/common';
import { townKey, wordsOf, type Pin, type Town } from '@rigyard/core';
import { Gazetteer, type Place } from './gazetteer';

const SUGGESTIONS = 6;
const MOST_SCANNED = 500;
const CITIES = 3000;
const LANDMARKS = 20_000;

const COUNTRIES = new Intl.DisplayNames('en', { type: 'region' });
const OTHER_SPELLINGS: Record<string, string> = { US: 'USA', GB: 'UK' };

const regionOf = ({ state, countryCode }: Place): string =>
  [state, COUNTRIES.of(countryCode)].filter(Boolean).join(', ');

function isIn(place: Place, hints: string[]): boolean {
  const { countryCode } = place;
  const words = wordsOf(`${regionOf(place)} ${countryCode} ${OTHER_SPELLINGS[countryCode] ?? ''}`);
  return hints.every((hint) => words.some((word) => word.startsWith(hint)));
}

function firstOf<Item>(items: Iterable<Item>, count: number): Item[] {
  const first: Item[] = [];
  for (const item of items) if (first.push(item) === count) break;
  return first;
}

/** In degrees of latitude, on a flat map: good enough between neighbours. */
function distance(a: Pin, b: Pin): number {
  const eastward = ((a.longitude - b.longitude + 540) % 360) - 180;
  return Math.hypot(a.latitude - b.latitude, eastward * Math.cos((a.latitude * Math.PI) / 180));
}

@Injectable()
export class TownsService {
  private loaded?: Promise<{ gazetteer: Gazetteer; largest: Place[] }>;

  /** For "Leeds", "Springfield, IL" or "North yard, Leeds". */
  async suggest(text: string): Promise<Town[]> {
    const { gazetteer, largest } = await this.load();
    const parts = text.split(',').map(townKey).filter(Boolean).slice(-3);
    const found = new Map<string, Place>();
    parts.forEach((name, index) => {
      const hints = wordsOf(parts.slice(index + 1).join(' '));
      if (found.size > 0 || name.length < 2) return;
      for (const prefix of [`${name}\t`, name]) {
        const places = firstOf(gazetteer.startingWith(prefix), MOST_SCANNED);
        for (const place of places) {
          if (found.size < SUGGESTIONS && isIn(place, hints))
            found.set(JSON.stringify(place), place);
        }
      }
    });

    const cities = largest.slice(0, CITIES);
    return [...found.values()].map((place) => {
      const { name, latitude, longitude } = place;
      const city = cities.reduce((a, b) => (distance(place, a) <= distance(place, b) ? a : b));
      return {
        name,
        label: `${name}, ${regionOf(place)}`,
        near: city.name === name ? null : city.name,
        pin: { latitude, longitude },
      };
    });
  }

  /** The larger towns within some degrees of a pin, largest first. */
  async around(pin: Pin, degrees: number): Promise<Place[]> {
    return (await this.load()).largest.filter((place) => distance(pin, place) < degrees);
  }

  private load(): Promise<{ gazetteer: Gazetteer; largest: Place[] }> {
    return (this.loaded ??= Gazetteer.load().then((gazetteer) => ({
      gazetteer,
      largest: firstOf(gazetteer.startingWith(''), LANDMARKS),
    })));
  }
}
