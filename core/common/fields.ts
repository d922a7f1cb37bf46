import { z } from "zod";
import { LIMITS } from "./limits";

/** Excludes `/`, `.` and a leading underscore, so an id is always one valid Firestore path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const optionalNameSchema = z.string().trim().max(LIMITS.nameLength);
export const noteSchema = z.string().trim().max(LIMITS.noteLength);
export const reasonSchema = noteSchema.min(1);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
/** Accepts an empty string. */
export const phoneSchema = z
  .string()
  .trim()
  .regex(/^(\+?[\d\s().-]{5,24})?$/);
/** A non-negative integer in the currency's minor unit. */
export const amountSchema = z.int().min(0).max(LIMITS.amount);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int();
/** A calendar date in the restaurant's timezone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();
export const minuteOfDaySchema = z.int().min(0).max(1439);
/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);
