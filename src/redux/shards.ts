/** A figure for each of thousands of ids, grouped by how the id starts, so that changing one copies only a few. */
export type Shards = Record<string, Record<string, number>>;

const shardOf = (id: string) => id.slice(0, 2);

export const figureIn = (shards: Shards, id: string) => shards[shardOf(id)]?.[id] ?? 0;

/** The same object if there are none. */
export function withFigures(shards: Shards, figures: Record<string, number>): Shards {
  const moved = Object.keys(figures);
  const copies: Shards = {};
  for (const id of moved) {
    const shard = shardOf(id);
    (copies[shard] ??= { ...shards[shard] })[id] = figures[id]!;
  }
  return moved.length > 0 ? { ...shards, ...copies } : shards;
}
