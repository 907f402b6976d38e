import type { Business, Invitation } from '@rigyard/core';
import type { Topic } from '../demo';

const STAFF = [
  ['manager', 'Counter Manager'],
  ['bookkeeper', 'Yard Bookkeeper'],
  ['mechanic', 'Shop Mechanic'],
  ['operator', 'Yard Operator'],
] as const;

const RENTERS = {
  renter: 'Ridgeline Paving',
  civil: 'Two Rivers Civil',
  landscapes: 'Bluestem Landscapes',
  utilities: 'Crosstown Utilities',
  homes: 'Oak Hollow Homes',
  concrete: 'Keystone Concrete',
  drainage: 'Flatland Drainage',
  roofing: 'High Gable Roofing',
};

export const people: Topic = async (demo) => {
  const owner = await demo.signUp('Yard Owner', 'owner');
  const { id } = await owner.post<Business>('/businesses', {
    name: 'Prairie Iron Rentals',
    currency: 'USD',
    taxRatePct: 7,
    timeZone: 'America/Chicago',
    address: '400 Quarry Road\nDes Moines, IA 50313',
    phone: '(515) 555-0140',
    terms:
      'Machines come back clean and full of fuel. The hirer answers for loss and damage until then.',
    taxNumber: '00-0000000',
    howToPay: 'By bank transfer to account 000123456, quoting the invoice number.',
  });
  demo.yard = `/businesses/${id}`;
  demo.staff.owner = owner;

  for (const [role, name] of STAFF) {
    const member = await demo.signUp(name, role);
    const { inviteCode } = await owner.post<Invitation>(`${demo.yard}/memberships`, {
      inviteEmail: member.email,
      role,
    });
    await member.post('/memberships/accept', { code: inviteCode });
    demo.staff[role] = member;
  }
  for (const [mailbox, name] of Object.entries(RENTERS))
    demo.renters.push(await demo.signUp(name, mailbox));
};
