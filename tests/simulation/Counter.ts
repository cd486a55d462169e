/** Counts events by name. */
export class Counter<Name extends string> {
  readonly counts: Record<Name, number>;

  constructor(private readonly names: readonly Name[]) {
    this.counts = Object.fromEntries(names.map(name => [name, 0])) as Record<Name, number>;
  }

  get totalCount(): number {
    return this.names.reduce((total, name) => total + this.counts[name], 0);
  }

  countEvent(name: Name): void {
    this.counts[name] += 1;
  }

  listMissingNames(): Name[] {
    return this.names.filter(name => this.counts[name] === 0);
  }
}
