import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { Paging } from '../../../src/components/Layout/NextPageStatus';
import PagedList from '../../../src/components/Layout/PagedList';

function renderList(overrides: Partial<Paging> = {}): Paging {
  const paging = {
    hasNextPage: true,
    isFetching: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
    ...overrides,
  };
  render(
    <PagedList
      testID="list"
      data={['Maya']}
      renderItem={({ item }) => <Text>{item}</Text>}
      paging={paging}
    />,
  );
  return paging;
}

it('fetches the next page at the end of the list', () => {
  const { fetchNextPage } = renderList();

  fireEvent(screen.getByTestId('list'), 'endReached');

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it.each([
  { hasNextPage: false },
  { isFetching: true },
  { isFetchNextPageError: true },
])('fetches nothing at the end with %j', overrides => {
  const { fetchNextPage } = renderList(overrides);

  fireEvent(screen.getByTestId('list'), 'endReached');

  expect(fetchNextPage).not.toHaveBeenCalled();
});

it('retries a failed page from the footer', () => {
  const { fetchNextPage } = renderList({ isFetchNextPageError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
