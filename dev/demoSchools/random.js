import { randomLcg, randomNormal } from 'd3-random';

/** Returns samplers that share one deterministic sequence. */
export function createRandom(seed) {
  const source = randomLcg(seed);
  const sampleStandardNormal = randomNormal.source(source)();
  return {
    sampleBoolean: (probability) => source() < probability,
    sampleUniform: (minimum, maximum) => minimum + source() * (maximum - minimum),
    sampleNormal: (mean, deviation) => mean + deviation * sampleStandardNormal(),
    sampleItem: (items) => items[Math.floor(source() * items.length)],
    sampleDistinctItems: (items, itemCount) =>
      items
        .map((item) => ({ item, sortKey: source() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .slice(0, itemCount)
        .map(({ item }) => item),
  };
}
