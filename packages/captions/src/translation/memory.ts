/** Enough for the sentences and clauses that a few speakers have in hand, in every language. */
const REMEMBERED = 256;

/** Forgets what was stored longest ago. */
export class Memory<Value> extends Map<string, Value> {
  override set(key: string, value: Value): this {
    this.delete(key);
    super.set(key, value);
    const [oldest] = this.keys();
    if (this.size > REMEMBERED && oldest !== undefined) this.delete(oldest);
    return this;
  }
}
