/** A set of the integers below `capacity` that allocates no memory after its construction. */
export class IndexSet {
  size = 0;
  /** The first `size` entries are the members, in the order of addition. */
  readonly values: Int32Array;
  private readonly flags: Uint8Array;

  constructor(capacity: number) {
    this.values = new Int32Array(capacity);
    this.flags = new Uint8Array(capacity);
  }

  has(value: number): boolean {
    return this.flags[value] === 1;
  }

  add(value: number): void {
    if (!this.has(value)) {
      this.flags[value] = 1;
      this.values[this.size++] = value;
    }
  }

  clear(): void {
    while (this.size > 0) {
      this.flags[this.values[--this.size]] = 0;
    }
  }
}
