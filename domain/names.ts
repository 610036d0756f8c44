const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Returns a copy of `records` in natural name order: "Fan 2" precedes "Fan 10". */
export function sortByName<T extends { name: string }>(records: readonly T[]): T[] {
  return [...records].sort((first, second) => naturalCollator.compare(first.name, second.name));
}
