/** A figure for each of thousands of ids, grouped by how the id starts, so that changing one copies only a few. */
export type Shards = Record<string, Record<string, number>>;

const shardOf = (id: string) => id.slice(0, 2);

export const figureIn = (shards: Shards, id: string) => shards[shardOf(id)]?.[id] ?? 0;

/** The same object if there are no figures. */
export function withFigures(shards: Shards, figures: readonly [id: string, figure: number][]): Shards {
  const copies: Shards = {};
  for (const [id, figure] of figures) {
    const shard = shardOf(id);
    (copies[shard] ??= Object.assign(Object.create(null), shards[shard]))[id] = figure;
  }
  return figures.length > 0 ? { ...shards, ...copies } : shards;
}
