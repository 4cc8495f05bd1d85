import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dateOf } from '../domain/dates';

const MINUTE_MS = 60_000;

function onForeground(callback) {
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'active') callback();
  });
  return () => listener.remove();
}

export const useOnForeground = (callback) => useEffect(() => onForeground(callback), [callback]);

// Timers stop in the background, so the clock is read again on return.
function onEachMinute(callback) {
  let timer;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    callback();
  }
  tick();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

/** The phone's local date. */
export const useToday = () => useSyncExternalStore(onEachMinute, () => dateOf(new Date()));

/** The present moment, to the minute, as epoch milliseconds. */
export const useMinute = () =>
  useSyncExternalStore(onEachMinute, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
