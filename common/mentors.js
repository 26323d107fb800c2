import { z } from 'zod';
import { amountMinorSchema, currencySchema } from './money.js';
import {
  buildIssueOptions,
  createTagListSchema,
  createTextSchema,
} from './schemas.js';

export const SESSION_DURATIONS_MIN = [30, 60];
/** ISO 8601 weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const BOOKING_HORIZON_DAYS = 28;
export const MENTOR_ABOUT_LENGTH = { max: 2000 };

const MAX_TOPIC_COUNT = 6;
const MAX_WINDOW_COUNT = 42;
const MAX_DATE_OFF_COUNT = 120;
const MAX_PRICE_COINS = 1_000_000;
const MINUTES_PER_DAY = 24 * 60;

function parseMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** An `endTime` of 00:00 is the midnight that ends the day. */
export function getWindowMinutes({ startTime, endTime }) {
  return {
    startMinute: parseMinuteOfDay(startTime),
    endMinute: parseMinuteOfDay(endTime) || MINUTES_PER_DAY,
  };
}

function canFitSession(weeklyWindow) {
  const { startMinute, endMinute } = getWindowMinutes(weeklyWindow);
  return endMinute - startMinute >= weeklyWindow.durationMin;
}

/** Windows of different durations may overlap, which offers both durations in the same hours. */
export function hasWindowConflict(weeklyWindow, otherWindows) {
  const { startMinute, endMinute } = getWindowMinutes(weeklyWindow);
  return otherWindows
    .filter(
      ({ weekday, durationMin }) =>
        weekday === weeklyWindow.weekday &&
        durationMin === weeklyWindow.durationMin,
    )
    .map(getWindowMinutes)
    .some(
      other => other.startMinute < endMinute && startMinute < other.endMinute,
    );
}

export const sessionDurationSchema = z.literal(SESSION_DURATIONS_MIN);

const timeOfDaySchema = z.iso.time({ precision: -1 });

/** `weekdayShape` differs between a stored window, which has one weekday, and the form that adds several. */
export function createWindowSchema(weekdayShape) {
  return z
    .object({
      ...weekdayShape,
      startTime: timeOfDaySchema,
      endTime: timeOfDaySchema,
      durationMin: sessionDurationSchema,
    })
    .refine(canFitSession, {
      path: ['endTime'],
      ...buildIssueOptions('WINDOW_TOO_SHORT'),
    });
}

const weeklyWindowsSchema = z
  .array(createWindowSchema({ weekday: z.literal(WEEKDAYS) }))
  .max(MAX_WINDOW_COUNT, { abort: true })
  .refine(
    windows =>
      !windows.some((weeklyWindow, index) =>
        hasWindowConflict(weeklyWindow, windows.slice(0, index)),
      ),
    buildIssueOptions('WINDOWS_OVERLAP'),
  );

function createPriceSchema(amountSchema) {
  return amountSchema.nullish().transform(amount => amount ?? 0);
}

export const mentorProfileSchema = z.object({
  topics: createTagListSchema(MAX_TOPIC_COUNT).min(1),
  about: createTextSchema(MENTOR_ABOUT_LENGTH).default(''),
  beginnerFriendly: z.boolean(),
  priceCoins: createPriceSchema(z.int().min(0).max(MAX_PRICE_COINS)),
  priceMinor: createPriceSchema(amountMinorSchema),
  currency: currencySchema.default('USD'),
  timeZone: z.string().max(64),
  slots: weeklyWindowsSchema,
  datesOff: z
    .array(z.iso.date())
    .max(MAX_DATE_OFF_COUNT)
    .overwrite(dates => [...new Set(dates)].sort())
    .default([]),
  isPaused: z.boolean().default(false),
});

export function isFreeSession({ priceCoins, priceMinor }) {
  return priceCoins === 0 && priceMinor === 0;
}

/** A mentor accepts each method that has a price. A free session is booked for zero coins. */
export function listPayMethods({ priceCoins, priceMinor }) {
  if (priceMinor === 0) {
    return ['coins'];
  }
  return priceCoins === 0 ? ['card'] : ['coins', 'card'];
}
