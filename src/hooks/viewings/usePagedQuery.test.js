import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { usePagedQuery } from './usePagedQuery.js';

function renderPages() {
  const pages = {
    3: createFakeLiveQuery(['a', 'b', 'c']),
    5: createFakeLiveQuery(undefined, { status: 'loading' }),
  };
  const { result } = renderHook(() => usePagedQuery((maxCount) => pages[maxCount], 2));
  return { pages, result };
}

test('shows one page and reports that more exist', () => {
  expect(renderPages().result.current).toMatchObject({ data: ['a', 'b'], hasMore: true });
});

test('keeps the first page while the second loads', () => {
  const { result } = renderPages();

  act(() => result.current.loadMore());

  expect(result.current).toMatchObject({ status: 'ready', data: ['a', 'b'], isLoadingMore: true });
});

test('has no more after a page that is exactly full', () => {
  const { pages, result } = renderPages();
  act(() => result.current.loadMore());

  act(() => pages[5].setState({ status: 'ready', data: ['a', 'b', 'c', 'd'] }));

  expect(result.current).toMatchObject({ data: ['a', 'b', 'c', 'd'], hasMore: false });
});
