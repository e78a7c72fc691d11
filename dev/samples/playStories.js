import { deedsOn } from './deeds.js';

/**
 * What passed between two members.
 *
 * @typedef {object} Story
 * @property {[string, string]} pair Their names.
 * @property {[when: string, who: string, deed: string, ...details: unknown[]][]} events
 */

/**
 * Plays stories through the backend's own actions, one event at a time and oldest first.
 *
 * @param {Story[]} stories
 */
export const playStories = async ({ backend, clock }, members, stories) => {
  const deeds = deedsOn({ backend, clock });
  const named = (wanted) => members.find(({ name }) => name === wanted);

  const timeline = stories.flatMap(({ pair, events }) => {
    const soFar = {};
    return events.map(([when, who, deed, ...details]) => {
      const cast = { actor: named(who), other: named(pair.find((name) => name !== who)) };
      return {
        instant: clock.instantOf(when),
        play: async () =>
          Object.assign(soFar, await deeds[deed]({ ...soFar, ...cast }, ...details)),
      };
    });
  });

  timeline.sort((one, other) => one.instant - other.instant);
  for (const { instant, play } of timeline) await clock.at(instant, play);
};
