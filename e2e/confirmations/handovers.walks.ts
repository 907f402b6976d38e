import { addListing, rentalIn } from '../../api/test/rentals/fixtures';
import { signUp } from '../support';
import type { Walks } from './walk';

export default {
  async useAddHandoverNote(owner, server) {
    const { id } = await rentalIn('approved', owner, await signUp(server), await addListing(owner));
    return {
      at: `/rentals/${id}`,
      opens: ['New note'],
      fill: { Note: 'Dent in the door' },
      confirm: 'Add to the record',
    };
  },
} satisfies Walks;
