/** A seeded generator (Park and Miller), so that every run produces the same data. */
export class Random {
  constructor(private state: number) {}

  nextFraction(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextFraction() * (maximum - minimum + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  pickOne<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)] as Item;
  }

  /** Returns `count` distinct items in their original order. */
  pickMany<Item>(items: readonly Item[], count: number): Item[] {
    const picked = [...items];
    while (picked.length > count) picked.splice(this.nextInteger(0, picked.length - 1), 1);
    return picked;
  }
}
