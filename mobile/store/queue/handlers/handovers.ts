import type { Handlers } from './handler';

export const HANDOVER_HANDLERS: Handlers<'addHandoverPhoto'> = {
  addHandoverPhoto: {
    title: 'Handover photo',
    effect: 'changes',
    shape: { photo: 'string', rentalId: 'string', direction: 'string' },
    request: ({ rentalId, direction }) => ({
      method: 'POST',
      path: `/rentals/${rentalId}/handovers/photos?direction=${direction}`,
    }),
    upload: ({ photo }) => photo,
  },
};
