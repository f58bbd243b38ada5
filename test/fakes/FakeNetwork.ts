import type { ContentApi } from '../../src/services/ContentApi';
import { REQUEST_TIMEOUT_MS } from '../../src/services/httpRequest';

export interface ApiCall {
  method: keyof ContentApi;
  argument: unknown;
}

/** The link between the app and the in-memory API. It records every call, failed ones included. */
export class FakeNetwork {
  mode: 'online' | 'offline' | 'hanging' = 'online';
  calls: ApiCall[] = [];
  /** Runs before each call is answered, and may change `mode` or the content. */
  onCall?: (call: ApiCall) => void;
  private pendingResponses: (() => void)[] = [];

  listArguments(method: keyof ContentApi) {
    return this.calls.filter(call => call.method === method).map(call => call.argument);
  }

  /** Delivers the responses held back in `hanging` mode, as computed when they were requested. */
  releaseResponses() {
    this.pendingResponses.splice(0).forEach(deliverResponse => deliverResponse());
  }

  async sendRequest<Payload>(call: ApiCall, computePayload: () => Payload): Promise<Payload> {
    this.calls.push(call);
    this.onCall?.(call);
    if (this.mode === 'offline') throw new TypeError('Network request failed');
    const body = JSON.stringify(computePayload());
    if (this.mode === 'hanging') await this.waitForRelease();
    return JSON.parse(body);
  }

  private waitForRelease() {
    return new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error('Request timed out')), REQUEST_TIMEOUT_MS);
      this.pendingResponses.push(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }
}
