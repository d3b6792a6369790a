import { fireEvent, render, screen } from '@testing-library/react-native';
import { pager } from '../../src/platform/pager.js';

const mockSetPage = jest.fn();

jest.mock('react-native-pager-view', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return function PagerView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPageWithoutAnimation: mockSetPage }));
    return createElement('PagerView', props);
  };
});

const onSwipe = jest.fn();

function buildPager(pageIndex) {
  return <pager.Pager testID="pager" pageIndex={pageIndex} onSwipe={onSwipe} />;
}

function emitEvent(name, nativeEvent) {
  return fireEvent(screen.getByTestId('pager'), name, { nativeEvent });
}

async function swipeToPage(position) {
  await emitEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
  await emitEvent('pageSelected', { position });
}

describe('Pager', () => {
  test('opens at pageIndex', async () => {
    await render(buildPager(2));

    expect(screen.getByTestId('pager')).toHaveProp('initialPage', 2);
  });

  test('sets the page when pageIndex changes', async () => {
    await render(buildPager(2));

    await screen.rerender(buildPager(4));

    expect(mockSetPage.mock.calls).toEqual([[4]]);
  });

  test('reports a swipe', async () => {
    await render(buildPager(2));

    await swipeToPage(3);

    expect(onSwipe.mock.calls).toEqual([[3]]);
  });

  test('does not interrupt the animation of a swipe', async () => {
    await render(buildPager(2));

    await swipeToPage(3);
    await screen.rerender(buildPager(3));

    expect(mockSetPage).not.toHaveBeenCalled();
  });

  test('does not report the late event of a page that it set', async () => {
    await render(buildPager(1));
    await swipeToPage(2);
    await screen.rerender(buildPager(3));
    await screen.rerender(buildPager(4));

    await emitEvent('pageSelected', { position: 3 });

    expect(onSwipe.mock.calls).toEqual([[2]]);
  });
});
