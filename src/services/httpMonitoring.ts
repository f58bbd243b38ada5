import type { EventBatch } from '../../domain/events';
import { assertSuccess, sendRequest } from './httpRequest';
import type { Monitoring } from './Monitoring';

export function createHttpMonitoring(serverUrl: string): Monitoring {
  return {
    async sendEvents(batch: EventBatch): Promise<void> {
      const response = await sendRequest(`${serverUrl}/events`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(batch),
      });
      assertSuccess(response);
    },
  };
}
