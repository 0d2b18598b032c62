import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderScreen } from '../../testing/render-screen';
import { RecordList } from '.';

const [ana, tom, zoe] = ['Ana', 'Tom', 'Zoë'].map(name => ({ id: name, name }));
const pages = (...each) => ({ pages: each.map(items => ({ items })) });

const list = props => (
  <RecordList
    card={({ name }) => ({ title: name })}
    columns={[{ title: 'Employee', cell: ({ name }) => name }]}
    countLabel={count => `${count} people`}
    empty={{ icon: 'account-outline', title: 'No people yet' }}
    {...props}
  />
);
const press = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(() => jest.useFakeTimers());

test.each([
  ['No people yet', { query: { data: pages([]) } }],
  ['No matches', { items: [], search: { value: 'x', onChange: jest.fn() } }],
  ['You are offline', { query: { isPaused: true } }],
  ['You are offline', { query: { error: { code: 'unreachable' } } }],
  [
    'Your role does not allow this.',
    { query: { error: { code: 'forbidden' } } },
  ],
])('without rows it says %p', (words, props) => {
  renderScreen(list(props));
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('it shows a skeleton, then rows, and keeps them when a refresh fails', async () => {
  const refetch = jest.fn();
  const { replace } = renderScreen(list({ query: {} }));
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();

  replace(
    list({
      query: {
        data: pages([ana], [tom]),
        error: { code: 'server_fault' },
        refetch,
      },
    }),
  );
  expect(screen.getByText('Tom')).toBeOnTheScreen();
  expect(screen.getByText('2 people')).toBeOnTheScreen();
  await press('button', 'Try again');
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a page that failed is asked for again by a press, not by scrolling', async () => {
  const query = {
    data: pages([ana]),
    hasNextPage: true,
    fetchNextPage: jest.fn(),
  };
  const { replace } = renderScreen(list({ query }));
  fireEvent(screen.getByText('Ana'), 'endReached');
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);

  replace(list({ query: { ...query, error: { code: 'server_fault' } } }));
  fireEvent(screen.getByText('Ana'), 'endReached');
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  await press('button', 'Show more');
  expect(query.fetchNextPage).toHaveBeenCalledTimes(2);
});

test('an end that is reached during a refresh still brings the next page, once', async () => {
  const client = new QueryClient();
  const asked = [];
  function People() {
    const query = useInfiniteQuery(
      {
        queryKey: ['people'],
        async queryFn({ pageParam }) {
          asked.push(pageParam);
          await new Promise(resolve => setTimeout(resolve, 100));
          return { items: [[ana, tom, zoe][pageParam]] };
        },
        initialData: { ...pages([ana]), pageParams: [0] },
        initialPageParam: 0,
        getNextPageParam: (_, all) => all.length,
      },
      client,
    );
    return list({ query });
  }
  renderScreen(<People />);
  expect(client.isFetching()).toBe(1);

  fireEvent(screen.getByText('Ana'), 'endReached');
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(screen.getByText('Tom')).toBeOnTheScreen();
  expect(asked).toEqual([0, 1]);
});

test('the bulk button acts on the selected rows that are still listed', async () => {
  const bulk = {
    label: count => `Approve ${count}`,
    canSelect: row => row !== zoe,
    onPress: jest.fn(),
  };
  const { replace } = renderScreen(list({ items: [ana, tom, zoe], bulk }));
  await press('checkbox', 'Select all');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();

  replace(list({ items: [tom, zoe], bulk }));
  await press('button', 'Approve 1');
  expect(bulk.onPress.mock.calls).toEqual([[[tom]]]);
  expect(
    screen.getByRole('checkbox', { name: 'Select Tom' }),
  ).not.toBeChecked();
});

test('from 900 wide it is a table whose rows open', async () => {
  const onOpen = jest.fn();
  const phone = Dimensions.get('window');
  renderScreen(list({ items: [ana], onOpen }));
  expect(screen.queryByText('Employee')).toBeNull();

  act(() => Dimensions.set({ window: { ...phone, width: 900 } }));
  expect(screen.getByText('Employee')).toBeOnTheScreen();
  await press('button', 'Ana');
  expect(onOpen).toHaveBeenCalledWith(ana);
  act(() => Dimensions.set({ window: phone }));
});
