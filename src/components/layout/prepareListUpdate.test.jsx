import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { useRef } from 'react';
import { Text } from 'react-native';
import { prepareListUpdate } from './prepareListUpdate';

// FlashList's Jest setup measures a window of 900 points and rows of 100.
const ITEMS = [...'abcdefghijkl'];

jest.useFakeTimers();

function List({ items, drawDistance = 0 }) {
  const listRef = useRef(null);
  prepareListUpdate(listRef.current, items);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item}
      renderItem={({ item }) => <Text>{item}</Text>}
      drawDistance={drawDistance}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

/** Leaves the cells of the last two items mounted outside the draw distance, as scrolling down and back does. */
function renderListWithPooledCells() {
  render(<List items={ITEMS} drawDistance={500} />);
  act(() => jest.runAllTimers());
  screen.rerender(<List items={ITEMS} />);
}

test('renders the successor of a removed item once', () => {
  renderListWithPooledCells();

  screen.rerender(<List items={ITEMS.filter(item => item !== 'b')} />);

  expect(screen.getAllByText('c')).toHaveLength(1);
});

test('keeps recycling when items are only added', () => {
  const list = {
    props: { data: ['a'], keyExtractor: item => item },
    prepareForLayoutAnimationRender: jest.fn(),
  };

  prepareListUpdate(list, ['a', 'b']);

  expect(list.prepareForLayoutAnimationRender).not.toHaveBeenCalled();
});
