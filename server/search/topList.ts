/** Keeps the `capacity` items of highest priority, highest first. Of equals, the earliest wins. */
export class TopList<Item> {
  readonly items: Item[] = [];
  /** An item enters only with a priority above this. */
  threshold = -Infinity;
  private readonly priorities: number[] = [];
  private readonly capacity: number;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  offerItem(item: Item, priority: number): void {
    if (priority <= this.threshold) return;
    const { items, priorities, capacity } = this;
    const index = priorities.findLastIndex(other => other >= priority) + 1;
    items.splice(index, 0, item);
    priorities.splice(index, 0, priority);
    if (items.length < capacity) return;
    items.length = priorities.length = capacity;
    this.threshold = priorities[capacity - 1];
  }
}
