import type { SeededRandom } from '../../dev/seed/SeededRandom';

const MISSING_KIND_WEIGHT = 30;

export function drawPercentChance(random: SeededRandom, percentage: number): boolean {
  return random.getInteger(1, 100) <= percentage;
}

export function drawSeed(random: SeededRandom): number {
  return random.getInteger(0, 2 ** 31 - 1);
}

export function pickOptionalItem<Item>(random: SeededRandom, items: readonly Item[]): Item | undefined {
  return items.length > 0 ? random.pickItem(items) : undefined;
}

/** Favors the kinds that have not occurred yet, so that a short run covers the rare ones too. */
export function pickWeightedKind<Kind extends { name: string; weight: number }>(
  random: SeededRandom,
  kinds: Kind[],
  missingNames: string[],
): Kind {
  return random.pickItem(
    kinds.flatMap(kind =>
      Array<Kind>(missingNames.includes(kind.name) ? MISSING_KIND_WEIGHT : kind.weight).fill(kind),
    ),
  );
}
