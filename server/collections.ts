/** Lists each item under each of its distinct keys, in the order of `items`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  listKeys: (item: Item) => Key[],
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of listKeys(item)) {
      const group = getOrCreate(groups, key, () => []);
      if (group.at(-1) !== item) group.push(item);
    }
  }
  return groups;
}

interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

export function getOrCreate<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue();
    cache.set(key, value);
  }
  return value;
}
