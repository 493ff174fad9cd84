import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCountdown } from './useCountdown';

test('it counts down to zero, and waits while the app is in the background', () => {
  jest.useFakeTimers();
  const { result } = renderHook(() => useCountdown(60));
  const leftAfter = (state, ms) => {
    AppState.currentState = state;
    act(() => jest.advanceTimersByTime(ms));
    return result.current;
  };
  expect(leftAfter('active', 20_000)).toBe(40);
  expect(leftAfter('background', 90_000)).toBe(40);
  expect(leftAfter('active', 39_800)).toBe(1);
  expect(leftAfter('active', 5000)).toBe(0);
});
