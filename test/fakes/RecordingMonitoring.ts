import * as v from 'valibot';
import { type EventBatch, eventBatchSchema } from '../../domain/events';
import type { Monitoring } from '../../src/services/Monitoring';

export class RecordingMonitoring implements Monitoring {
  /** Counts rejected calls too. */
  callCount = 0;
  batches: EventBatch[] = [];
  isOffline = false;

  listEvents() {
    return this.batches.flatMap(batch => batch.events);
  }

  listInstallIds() {
    return [...new Set(this.batches.map(batch => batch.installId))];
  }

  async sendEvents(batch: EventBatch) {
    this.callCount++;
    if (this.isOffline) throw new TypeError('Network request failed');
    this.batches.push(v.parse(eventBatchSchema, batch));
  }
}
