/** Counts what a build leaves out or corrects, so that nothing is dropped in silence. */
export class Tally {
  private readonly notes = new Map<string, { count: number; example?: string }>();

  add(note: string, count = 1, example?: string): void {
    const earlier = this.notes.get(note) ?? { count: 0, example };
    if (count > 0) this.notes.set(note, { ...earlier, count: earlier.count + count });
  }

  lines(): string[] {
    return [...this.notes].map(
      ([note, { count, example }]) =>
        `${note}: ${count.toLocaleString('en-US')}${example === undefined ? '' : ` (${example})`}`,
    );
  }
}
