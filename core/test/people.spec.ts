import { distinctName } from '../src';

it('tells apart members of one name, and leaves the others as they are', () => {
  const team = [
    { displayName: 'Sam Lee', email: 'sam@example.com' },
    { displayName: 'sam lee', email: null, phone: '+12025550131' },
    { displayName: 'Ana', email: 'ana@example.com' },
  ];
  expect(team.map((member) => distinctName(member, team))).toEqual([
    'Sam Lee (sam@example.com)',
    'sam lee (+12025550131)',
    'Ana',
  ]);
});
