import { randomUUID } from 'node:crypto';
import { newPhone, printedCode } from '../../api/test/people/fixtures';
import { button, field, ok, PASSWORD, signUp, signUpMember } from '../support';
import type { Walks } from './walk';

async function member(owner, server) {
  const { membership } = await signUpMember(server, owner, 'manager');
  const by = () => ok(owner.patch(`/memberships/${membership.id}`, { role: 'owner' }));
  return { at: '/team', changed: { by, says: 'role is now Owner' } };
}

const inSettings = (opener, confirm, fill?) => async () => ({
  at: '/settings',
  opens: [opener],
  fill,
  confirm,
});

export default {
  useInvite: async () => ({
    at: '/team',
    opens: ['Invite'],
    fill: { Email: 'crew@example.com' },
    confirm: 'Create invitation',
  }),

  async useJoinTeam(owner, server) {
    const as = await signUp(server);
    const invitation = { inviteEmail: as.email, role: 'mechanic' };
    const { inviteCode } = await ok(owner.post(`${owner.yard}/memberships`, invitation));
    return { as, at: `/join?code=${inviteCode}`, confirm: 'Join' };
  },

  useChangeRole: async (owner, server) => ({
    ...(await member(owner, server)),
    opens: [/Test manager/],
    fill: (page) => page.getByRole('radio', { name: 'Operator' }).click(),
    confirm: 'Save role',
  }),

  useRemoveMember: async (owner, server) => ({
    ...(await member(owner, server)),
    opens: [/Test manager/, 'Remove from team'],
    confirm: 'Remove',
  }),

  useCreateBusiness: async () => ({
    at: '/setup',
    fill: { 'Business name': 'Second Yard', 'Tax rate': '10' },
    confirm: 'Create business',
  }),

  useUpdateBusiness: async (owner) => ({
    at: '/business-details',
    fill: { 'How to pay': 'Account 1' },
    confirm: 'Save',
    changed: {
      by: () => ok(owner.patch(owner.yard, { howToPay: 'Account 2' })),
      says: 'Account 2',
      confirm: 'Replace with mine',
    },
  }),

  useLeaveBusiness: async (owner, server) => ({
    ...(await inSettings(/^Leave this team/, 'Leave')()),
    as: await signUpMember(server, owner, 'mechanic'),
  }),

  useCloseBusiness: inSettings(/^Close this business/, 'Close for good'),

  useUpdateProfile: inSettings(/^Name/, 'Save', { 'Your name': 'Other' }),

  useChangeEmail: inSettings(/^Email/, 'Save', {
    Email: `${randomUUID()}@example.com`,
    'Your password': PASSWORD,
  }),

  useChangePassword: inSettings(/^Password/, 'Save', {
    'Current password': PASSWORD,
    'New password': 'another long password',
  }),

  async useAttachPhone(_, server) {
    const phone = newPhone();
    async function fill(page) {
      await field(page, 'Phone number').fill(phone);
      await button(page, 'Send code').click();
      await field(page, 'Your password').fill(PASSWORD);
      await field(page, 'Code').fill(await printedCode(server, phone));
    }
    return inSettings(/^Phone/, 'Continue', fill)();
  },

  async useDetachPhone(owner, server) {
    await server.sql('UPDATE users SET phone = $1 WHERE id = $2', [newPhone(), owner.id]);
    return inSettings(/^Phone/, /^Remove \+/)();
  },

  useVerifyEmail: (owner, server) =>
    inSettings('Verify your email', 'Verify', async (page) => {
      await field(page, 'Code').waitFor();
      // The last digit sends the form, so that first try is turned away.
      await server.setSwitches({ refuse: 'too_many_requests', only: 'verify' });
      await field(page, 'Code').fill(await printedCode(server, owner.email));
      await page.getByText('The stand-in refused this.').waitFor();
    })(),

  useDeleteAccount: async (_, server) => ({
    ...(await inSettings('Delete my account', 'Delete for good', { 'Your password': PASSWORD })()),
    as: await signUp(server),
    farewell: 'Your account has been deleted.',
  }),

  useRequestEmailCode: 'A second code only replaces the first.',

  useMarkRead: 'Reading a notification twice does no harm.',

  useUpdateNotificationSettings: 'A switch sets one value, and shows what the server has.',
} satisfies Walks;
