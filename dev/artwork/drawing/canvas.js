export const SCENE_SIZE = { width: 720, height: 1560 };
export const ROOM_SIZE = { width: 1200, height: 900 };

/**
 * Marks a top-level entry of a scene as a layer that oscillates in its reel. `x` and `y` are
 * amplitudes in scene pixels and `phase` is a fraction of a cycle. `cycles` must be an integer
 * for the reel to loop seamlessly.
 */
export function animateLayer({ x = 0, y = 0, cycles = 1, phase = 0 }, content) {
  return { motion: { x, y, cycles, phase }, content };
}

/** Returns `{ content, motion }` layers, merging consecutive static entries into one layer. */
export function groupLayers(entries) {
  const layers = [];
  for (const entry of entries) {
    const previousLayer = layers.at(-1);
    if (entry.motion) layers.push(entry);
    else if (previousLayer && !previousLayer.motion) previousLayer.content.push(entry);
    else layers.push({ content: [entry] });
  }
  return layers;
}
