import { addListing, rentalIn } from '../../api/test/rentals/fixtures';
import { ok, signUp } from '../support';
import type { Walks } from './walk';

export default {
  async useReportRating(owner, server) {
    const renter = await signUp(server);
    const { id } = await rentalIn('completed', owner, renter, await addListing(owner));
    await ok(renter.post(`/rentals/${id}/rating`, { stars: 1 }));
    return {
      at: '/ratings',
      opens: ['Report this rating'],
      fill: { Reason: 'Abuse' },
      confirm: 'Send report',
    };
  },
} satisfies Walks;
