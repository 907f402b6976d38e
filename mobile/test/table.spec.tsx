import { fireEvent, render, screen } from '@testing-library/react-native';
import { YardTable } from '@/components/ui';
import { useSelection } from '@/hooks/use-selection';
import { SHOWN } from '@/hooks/use-screen-query';

// A list goes on drawing rows for some frames, which no test here waits for.
jest.useFakeTimers();

const nothing = () => {};
const LOADED = {
  ...SHOWN,
  isRefreshing: false,
  refresh: nothing,
  hasMore: false,
  isLoadingMore: false,
  loadMore: nothing,
};

function Machines({ names }: { names: string[] }) {
  const items = names.map((id) => ({ id }));
  return (
    <YardTable
      table={{
        label: 'Machines',
        hrefOf: ({ id }) => (id === 'Private' ? undefined : '/machines'),
        columns: [{ title: 'Name', place: 'title', text: ({ id }) => id }],
      }}
      list={{ ...LOADED, items }}
      selection={useSelection({ ...LOADED, items })}
      empty={{ title: 'None', message: '' }}
    />
  );
}

it('selects only rows that are in the list', async () => {
  const tick = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));
  await render(<Machines names={['Crane', 'Digger', 'Roller']} />);
  await tick('Select Digger');
  expect(screen.getByLabelText('Select all 3 shown')).toBePartiallyChecked();
  await tick('Select all 3 shown');
  await tick('Select Roller');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();

  await screen.rerender(<Machines names={['Digger', 'Roller']} />);
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Select Digger')).toBeChecked();
});

it('makes no button of a row that cannot be opened', async () => {
  await render(<Machines names={['Crane', 'Private']} />);
  expect(screen.getByRole('button', { name: /Crane/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Private/ })).toBeNull();
});
