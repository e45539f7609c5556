import { act, renderHook } from '@testing-library/react-native';
import { useCurrentTime } from './useCurrentTime';

const INTERVAL_MS = 10_000;

function renderClock() {
  return renderHook(() => useCurrentTime(INTERVAL_MS));
}

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

it('shares one timer between callers', () => {
  renderClock();
  renderClock();

  expect(jest.getTimerCount()).toBe(1);
});

it('keeps ticking after another caller unmounts', () => {
  const firstClock = renderClock();
  const secondClock = renderClock();
  firstClock.unmount();

  act(() => jest.advanceTimersByTime(INTERVAL_MS));

  expect(secondClock.result.current).toEqual(new Date(INTERVAL_MS));
});

it('stops the timer when the last caller unmounts', () => {
  renderClock().unmount();

  expect(jest.getTimerCount()).toBe(0);
});
