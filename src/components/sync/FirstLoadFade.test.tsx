import { configureStore } from '@reduxjs/toolkit';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { FadeIn } from '../common/FadeIn';
import { FirstLoadFade } from './FirstLoadFade';

function buildList({ isRestored, hasSkeleton }) {
  const state = { replica: { statuses: { todos: { isRestored } } } };
  return (
    <Provider store={configureStore({ reducer: () => state })}>
      <FirstLoadFade collection="todos" hasSkeleton={hasSkeleton}>
        <Text>{hasSkeleton ? 'Loading' : 'Signed lease'}</Text>
      </FirstLoadFade>
    </Provider>
  );
}

function hasFade() {
  return screen.UNSAFE_queryByType(FadeIn) !== null;
}

describe('FirstLoadFade', () => {
  it('fades in the records that the skeleton awaited from the server', () => {
    render(buildList({ isRestored: true, hasSkeleton: true }));

    screen.rerender(buildList({ isRestored: true, hasSkeleton: false }));

    expect(hasFade()).toBe(true);
  });

  it('shows the records that the skeleton awaited from storage at once', () => {
    render(buildList({ isRestored: false, hasSkeleton: true }));

    screen.rerender(buildList({ isRestored: true, hasSkeleton: false }));

    expect(hasFade()).toBe(false);
  });

  it('shows the records that were already loaded at once', () => {
    render(buildList({ isRestored: true, hasSkeleton: false }));

    expect(hasFade()).toBe(false);
  });
});
