import { createContext, useContext, useEffect, useReducer } from 'react';

// Bounds the delay, since setTimeout overflows beyond 24 days and stalls while the phone sleeps.
const MAX_TIMER_DELAY_MS = 30_000;

const ClockOffsetContext = createContext(0);

/** Corrects for a wrong device clock. `serverTime` comes from a reply that arrived at device time `receivedAtMs`. */
export function ServerClockProvider({ serverTime, receivedAtMs, children }) {
  const offsetMs = serverTime ? Date.parse(serverTime) - receivedAtMs : 0;
  return <ClockOffsetContext value={offsetMs}>{children}</ClockOffsetContext>;
}

/** Returns what the device clock will read when the server's clock reaches `time`. */
export function useDeviceTimeMs(time) {
  return Date.parse(time) - useContext(ClockOffsetContext);
}

/** Returns whether the server's clock has reached `time`, and re-renders when it does. */
export function useHasPassed(time) {
  const deadlineMs = useDeviceTimeMs(time);
  const [tickCount, forceRender] = useReducer(count => count + 1, 0);
  const hasPassed = Date.now() >= deadlineMs;

  useEffect(() => {
    if (hasPassed) {
      return undefined;
    }
    const timer = setTimeout(
      forceRender,
      Math.min(deadlineMs - Date.now(), MAX_TIMER_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [deadlineMs, hasPassed, tickCount]);

  return hasPassed;
}

/** Returns "upcoming", "open" or "closed": whether the call of `booking` can be joined. */
export function useCallPhase(booking) {
  const hasOpened = useHasPassed(booking.joinOpensAt);
  const hasClosed = useHasPassed(booking.joinClosesAt);
  if (booking.status !== 'confirmed' || hasClosed) {
    return 'closed';
  }
  return hasOpened ? 'open' : 'upcoming';
}
