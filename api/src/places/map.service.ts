import { readFile } from 'node:fs/promises';
import { Injectable } from '@nestjs/common';
import type { Pin, PlaceMap } from '@rigyard/core';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { TownsService } from './towns.service';

const [WIDTH, HEIGHT] = [360, 200];
const KILOMETRES_ACROSS = 360;
const EARTH_RADIUS_KM = 6371;
const SCALE_KM = 50;
/** Covers the map from its centre to a corner. */
const REACH_DEGREES = 2.5;
const MOST_LABELS = 7;
const LETTER_WIDTH = 6.5;

interface Shape {
  rings: Position[][];
  south: number;
  north: number;
}

type Label = PlaceMap['towns'][number];

async function loadShapes(): Promise<Shape[]> {
  const file = await readFile(require.resolve('world-atlas/countries-50m.json'), 'utf8');
  const world = JSON.parse(file) as Topology<{ countries: GeometryCollection }>;
  return feature(world, world.objects.countries)
    .features.map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((country) =>
      country.type === 'Polygon' ? [country.coordinates] : country.coordinates,
    )
    .map((rings) => {
      const latitudes = rings.flat().map(([, latitude = 0]) => latitude);
      return { rings, south: Math.min(...latitudes), north: Math.max(...latitudes) };
    });
}

const rightEdge = ({ name, x }: Label): number => x + 6 + name.length * LETTER_WIDTH;

/** Largest towns first, leaving out a name that would run off the map or into something else. */
function placeLabels(candidates: Label[]): Label[] {
  const pin = { name: '..', x: WIDTH / 2 - 10, y: HEIGHT / 2 };
  const placed = [pin];
  for (const label of candidates) {
    const fits =
      label.x > 12 && rightEdge(label) < WIDTH - 8 && label.y > 14 && label.y < HEIGHT - 34;
    const collides = placed.some(
      (other) =>
        Math.abs(other.y - label.y) < 18 &&
        label.x < rightEdge(other) + 6 &&
        other.x < rightEdge(label) + 6,
    );
    if (fits && !collides && placed.length <= MOST_LABELS) placed.push(label);
  }
  return placed.slice(1);
}

/** Draws the surroundings of a pin from Natural Earth's outlines, with no map service. */
@Injectable()
export class MapService {
  private shapes?: Promise<Shape[]>;

  constructor(private readonly towns: TownsService) {}

  async draw(pin: Pin): Promise<PlaceMap> {
    const { geoAzimuthalEquidistant, geoPath } = await import('d3-geo');
    const perKilometre = WIDTH / KILOMETRES_ACROSS;
    const projection = geoAzimuthalEquidistant()
      .rotate([-pin.longitude, -pin.latitude])
      .scale(EARTH_RADIUS_KM * perKilometre)
      .translate([WIDTH / 2, HEIGHT / 2])
      .clipAngle(REACH_DEGREES);

    const coordinates = (await (this.shapes ??= loadShapes()))
      .filter(
        ({ south, north }) =>
          south - REACH_DEGREES < pin.latitude && pin.latitude < north + REACH_DEGREES,
      )
      .map(({ rings }) => rings);
    const labels = (await this.towns.around(pin, REACH_DEGREES)).map(
      ({ name, longitude, latitude }) => {
        const [x, y] = projection([longitude, latitude]) ?? [0, 0];
        return { name, x: Math.round(x), y: Math.round(y) };
      },
    );
    return {
      width: WIDTH,
      height: HEIGHT,
      land: geoPath(projection).digits(1)({ type: 'MultiPolygon', coordinates }) ?? '',
      towns: placeLabels(labels),
      scale: { kilometres: SCALE_KM, length: SCALE_KM * perKilometre },
    };
  }
}
