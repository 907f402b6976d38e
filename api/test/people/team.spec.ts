import { signUpMember, signUpOwner, useServer } from '../support';
const server = useServer();
it('joins', async () => {
  expect(
    (await signUpMember(server, await signUpOwner(server), 'mechanic')).membership.displayName,
  ).toBe('Test mechanic');
});
