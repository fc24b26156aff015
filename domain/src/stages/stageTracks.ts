import type { Stage, Track } from '../records/index.ts';

/** The saved tracks that none of these stages links. */
export function unlinkedTracks(
  tracks: readonly Track[],
  stages: readonly Stage[]
): Track[] {
  const linked = new Set(stages.map(({ trackId }) => trackId));
  return tracks.filter(({ id, state }) => state === 'saved' && !linked.has(id));
}
