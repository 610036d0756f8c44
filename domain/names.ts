const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Compares digit runs by their value: "Fan 2" precedes "Fan 10". */
export function compareNames(first: string, second: string): number {
  return naturalCollator.compare(first, second);
}

/** Returns a copy of `records` in natural name order. */
export function sortByName<T extends { name: string }>(records: readonly T[]): T[] {
  return [...records].sort((first, second) => compareNames(first.name, second.name));
}
