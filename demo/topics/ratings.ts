import type { Rating, Rental } from '@rigyard/core';
import type { Demo, Person } from '../demo';

type Verdict = [stars: number, comment: string, reply?: string];

const PRAISE: Verdict[] = [
  [5, 'Clean, fueled and ready when we arrived.'],
  [5, 'Ran all week without a hiccup.', 'Good to hear. See you on the next job.'],
  [5, 'The invoice matched the quote to the cent.'],
  [5, 'Quick answer and an easy pickup.'],
  [5, ''],
  [4, 'A good machine, with some wear for its hours.'],
  [4, 'Did the job. Loading took a while.', 'Thanks. We now open a second lane at 7.'],
  [4, ''],
];

const COMPLAINTS: Verdict[] = [
  [3, 'Hard to start on cold mornings.', 'Sorry about that. It has a new battery now.'],
  [3, 'Came with half a tank.'],
  [2, 'A leak cost us an afternoon.', 'We are sorry. The part has been replaced.'],
  [1, 'Not ready at the agreed time, and the crew stood idle.'],
];

export async function rate(demo: Demo, rental: Rental, renter: Person): Promise<void> {
  const [stars, comment, text] = demo.pick(demo.oneIn(8) ? COMPLAINTS : PRAISE);
  const { id } = await renter.post<Rating>(`/rentals/${rental.id}/rating`, { stars, comment });
  const reply = { method: 'PUT', path: `/ratings/${id}/reply`, body: { text } };
  if (text) demo.after(demo.between(1, 4), () => demo.staff.owner.ok(reply));
}
