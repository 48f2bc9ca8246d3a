const MAX_GAP = 256;

/** Restores the order of items numbered from 1, and drops repeats. */
export class ReorderBuffer<Item> {
  /** Every item up to this number has been taken. */
  lastSeq = 0;
  private readonly items = new Map<number, Item>();

  /** Returns false for a repeat, and for an item too far ahead to hold. */
  add(seq: number, item: Item): boolean {
    if (seq <= this.lastSeq || seq > this.lastSeq + MAX_GAP || this.items.has(seq)) return false;
    this.items.set(seq, item);
    return true;
  }

  takeNext(): Item | undefined {
    const item = this.items.get(this.lastSeq + 1);
    if (item !== undefined) this.items.delete(++this.lastSeq);
    return item;
  }

  hasGap(): boolean {
    return this.items.size > 0;
  }
}
