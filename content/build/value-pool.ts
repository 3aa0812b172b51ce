/** Stores each distinct JSON value once, so that a table can refer to it by index. */
export class ValuePool<Value> {
  readonly values: Value[] = [];
  private readonly indexByJson = new Map<string, number>();

  /** Returns the index of `value` in `values`. */
  addValue(value: Value): number {
    const json = JSON.stringify(value);
    const index = this.indexByJson.get(json) ?? this.values.push(value) - 1;
    this.indexByJson.set(json, index);
    return index;
  }
}
