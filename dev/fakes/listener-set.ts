export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  notifyListeners(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
