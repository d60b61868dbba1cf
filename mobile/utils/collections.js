// Array helpers.

/** Returns `[key, items]` pairs, in the order of each key's first item. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups];
}

/** Returns a copy of `items` in ascending code point order of the string that `getKey` returns. */
export function sortItems(items, getKey) {
  const keyedItems = items.map((item) => ({ key: getKey(item), item }));
  keyedItems.sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
  return keyedItems.map(({ item }) => item);
}

/** Returns `items` without `item` if it has it, and with it otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
