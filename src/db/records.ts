import * as v from 'valibot';
import {
  ageBracketSchema,
  cityCodeSchema,
  frenchLevelSchema,
  idSchema,
  languageSchema,
  namesSchema,
} from '../../domain/content';
import { eventBatchSchema, usageEventSchema } from '../../domain/events';
import type { StorageKey } from './DeviceStorage';

// Each field has a fallback, so that one invalid field does not reset the others.
const flagSchema = v.fallback(v.boolean(), false);
const audienceEntries = {
  language: v.fallback(languageSchema, 'fr'),
  cityCode: v.fallback(v.optional(cityCodeSchema), undefined),
  cityName: v.fallback(v.optional(v.string()), undefined),
  ageBracket: v.fallback(v.optional(ageBracketSchema), undefined),
  frenchLevel: v.fallback(v.optional(frenchLevelSchema), undefined),
};

const profileSchema = v.object({
  ...audienceEntries,
  onboardingDone: flagSchema,
  analyticsConsent: flagSchema,
  locationDenied: flagSchema,
});

const handoutItemSchema = v.object({ sheetId: idSchema, titles: namesSchema });

const meetingSchema = v.object({
  ...audienceEntries,
  handout: v.fallback(v.array(handoutItemSchema), []),
  /** Milliseconds since the epoch, as is `lastActiveAt`. */
  startedAt: v.number(),
  lastActiveAt: v.number(),
});

const eventQueueSchema = v.object({
  installId: eventBatchSchema.entries.installId,
  events: v.array(usageEventSchema),
});

export type Profile = v.InferOutput<typeof profileSchema>;
export type HandoutItem = v.InferOutput<typeof handoutItemSchema>;
export type Meeting = v.InferOutput<typeof meetingSchema>;
export type EventQueue = v.InferOutput<typeof eventQueueSchema>;

export const PROFILE_KEY: StorageKey<Profile> = { name: 'profile', schema: profileSchema };
export const MEETING_KEY: StorageKey<Meeting> = { name: 'meeting', schema: meetingSchema };
export const EVENT_QUEUE_KEY: StorageKey<EventQueue> = {
  name: 'event-queue',
  schema: eventQueueSchema,
};
