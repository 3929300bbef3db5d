/** Returns `items` followed by `addedItems`, limited to the `maxSize` latest. */
export function appendRecentItems(items, addedItems, maxSize) {
  return [...items, ...addedItems].slice(-maxSize);
}

/** Returns a copy of `map` with `entry` last, limited to its `maxSize` latest. */
export function setRecentEntry(map, entry, maxSize) {
  const otherEntries = [...map].filter(([key]) => key !== entry[0]);
  return new Map(appendRecentItems(otherEntries, [entry], maxSize));
}

/** Returns `map` without `keys`, or `map` itself when it has none of them. */
export function removeEntries(map, keys) {
  const presentKeys = keys.filter(key => map.has(key));
  return presentKeys.length === 0
    ? map
    : new Map([...map].filter(([key]) => !presentKeys.includes(key)));
}
