import type { ShareService } from '../../src/services/ShareService';

export class FakeShare implements ShareService {
  outcome: 'shared' | 'cancelled' | 'failed' = 'shared';
  /** The text of each share sheet that was opened. */
  messages: string[] = [];

  async shareText(message: string) {
    if (this.outcome === 'failed') throw new Error('Share sheet failed to open');
    this.messages.push(message);
    return this.outcome === 'shared';
  }
}
