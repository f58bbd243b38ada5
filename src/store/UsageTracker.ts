import type { UsageEvent } from '../../domain/events';
import { LIMITS } from '../../domain/limits';
import type { DeviceDatabase } from '../db/DeviceDatabase';
import { EVENT_QUEUE_KEY, type EventQueue } from '../db/records';
import type { Monitoring } from '../services/Monitoring';
import { Mutex } from '../utils/mutex';

const MAX_QUEUED_EVENTS = 200;
const INSTALL_ID_LENGTH = 32;

/** The id only groups events and protects nothing, so it needs no cryptographic randomness. */
function createInstallId(): string {
  const createDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  return Array.from({ length: INSTALL_ID_LENGTH }, createDigit).join('');
}

/** Queues and sends events. The queue, and the install id in it, exist only while consent is on. */
export class UsageTracker {
  private queue: EventQueue | undefined;
  private readonly sendMutex = new Mutex();

  constructor(
    private readonly monitoring: Monitoring,
    private readonly database: DeviceDatabase,
  ) {}

  startTracking(storedQueue?: EventQueue): void {
    this.queue ??= storedQueue ?? { installId: createInstallId(), events: [] };
  }

  /** Drops the queued events and the install id. */
  stopTracking(): Promise<void> {
    this.queue = undefined;
    return this.saveQueue();
  }

  trackEvent = (event: UsageEvent): void => {
    const { queue } = this;
    if (!queue) return;
    if (queue.events.length < MAX_QUEUED_EVENTS) queue.events.push(event);
    // Events that cannot be sent stay queued for the next attempt, and never disturb the user.
    Promise.allSettled([
      this.saveQueue(),
      this.sendMutex.runExclusive(() => this.sendQueue(queue)),
    ]);
  };

  private async sendQueue(queue: EventQueue): Promise<void> {
    while (this.queue === queue && queue.events.length > 0) {
      const events = queue.events.slice(0, LIMITS.eventBatchSize);
      await this.monitoring.sendEvents({ installId: queue.installId, events });
      queue.events.splice(0, events.length);
      await this.saveQueue();
    }
  }

  private saveQueue(): Promise<void> {
    return this.database.writeRecord(EVENT_QUEUE_KEY, this.queue);
  }
}
