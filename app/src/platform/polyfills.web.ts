// Expo Router uses these methods, which Chrome added in version 97.
// Low-cost Android phones often keep an older version.

function addMissingMethod(target: object, name: string, method: unknown): void {
  if (!(name in target))
    Object.defineProperty(target, name, { value: method, writable: true, configurable: true });
}

type Predicate = (item: unknown, index: number) => unknown;

function findLastIndex(this: unknown[], predicate: Predicate): number {
  let index = this.length - 1;
  while (index >= 0 && !predicate(this[index], index)) index--;
  return index;
}

function findLast(this: unknown[], predicate: Predicate): unknown {
  return this[this.findLastIndex(predicate)];
}

addMissingMethod(Array.prototype, 'findLastIndex', findLastIndex);
addMissingMethod(Array.prototype, 'findLast', findLast);

export {};
