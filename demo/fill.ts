import { addDays, type Day } from '@rigyard/core';
import { Demo, type Stage, type Topic } from './demo';
import { accounts } from './topics/accounts';
import { books } from './topics/books';
import { chasing } from './topics/chasing';
import { counter } from './topics/counter';
import { fleet } from './topics/fleet';
import { haulage } from './topics/haulage';
import { movingIn } from './topics/moving-in';
import { people } from './topics/people';
import { rentals } from './topics/rentals';
import { workshop } from './topics/workshop';

const TOPICS: Topic[] = [
  people,
  movingIn,
  fleet,
  workshop,
  rentals,
  counter,
  haulage,
  accounts,
  books,
  chasing,
];

/** Makes the demo yard through the API, with so many days of trade behind it. */
export async function fillDemo(stage: Stage, lastDay: Day, days: number): Promise<Demo> {
  const demo = new Demo(stage, addDays(lastDay, -days));
  for (const topic of TOPICS) demo.after(0, async () => topic(demo));
  await demo.playThrough(lastDay);
  return demo;
}
