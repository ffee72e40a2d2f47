import type { Storage } from '../../src/api/ports';

export class MemoryStorage implements Storage {
  values: Map<string, string>;
  isFull = false;

  constructor(initial: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initial));
  }

  async get(key) {
    return this.values.get(key) ?? null;
  }

  async set(key, value) {
    if (this.isFull) throw new Error('database or disk is full');
    this.values.set(key, value);
  }

  async remove(key) {
    this.values.delete(key);
  }

  async keys() {
    return [...this.values.keys()];
  }
}
