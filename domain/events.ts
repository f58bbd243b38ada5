import * as v from 'valibot';
import { languageSchema } from './content';
import { LIMITS } from './limits';

/**
 * The closed list of usage and diagnostic events. No field is free text: with an install id, a
 * search text, sheet id, city or error message would amount to a reading history.
 */
export const usageEventSchema = v.variant('name', [
  v.strictObject({ name: v.literal('app_opened'), language: languageSchema }),
  v.strictObject({ name: v.literal('sheet_opened'), isTranslated: v.boolean() }),
  v.strictObject({ name: v.literal('search_completed'), hasResults: v.boolean() }),
  v.strictObject({
    name: v.picklist([
      'sheet_shared',
      'favourite_added',
      'meeting_started',
      'guide_saved',
      'request_failed',
      'save_failed',
      'render_failed',
    ]),
  }),
]);

/** The body of `POST /events`. */
export const eventBatchSchema = v.strictObject({
  installId: v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/, 'Expected 32 hexadecimal digits')),
  events: v.pipe(v.array(usageEventSchema), v.minLength(1), v.maxLength(LIMITS.eventBatchSize)),
});

export type UsageEvent = v.InferOutput<typeof usageEventSchema>;
export type EventBatch = v.InferOutput<typeof eventBatchSchema>;
