import type { EventBatch } from '../../domain/events';

export interface Monitoring {
  /** Rejects when the batch was not accepted. */
  sendEvents(batch: EventBatch): Promise<void>;
}
