import { timelineOf } from '../../../../../utils/replay/timeline';
import type { Stage } from '../stage';
import { addCompass } from './compass';
import { addFlatCamera } from './flatCamera';
import { addFlyoverCamera } from './flyoverCamera';
import { addGround } from './ground';
import { currentMoment, type ReplayPart } from './moment';
import { addPathAhead } from './pathAhead';
import { addStorm } from './storm';
import { addTornadoMarkers } from './tornadoMarkers';
import { addTornadoPresses } from './tornadoPresses';
import { addTrails } from './trails';
import { addWarningAreas } from './warningAreas';

const PARTS = [
  addFlyoverCamera,
  addFlatCamera,
  addWarningAreas,
  addPathAhead,
  addTrails,
  addTornadoMarkers,
  addTornadoPresses,
  addStorm,
  addCompass,
];

function addParts(stage: Stage): ReplayPart[] {
  addGround(stage);
  return PARTS.map(add => add(stage));
}

/** While a replay runs, each frame that is drawn sets up the next. A paused one draws nothing more. */
export function addReplay(stage: Stage): void {
  const { map, state, watch } = stage;
  let parts: ReplayPart[] | undefined;
  let timeline = timelineOf([]);
  let isRunning = false;

  function advance(): void {
    if (!state.replay || !state.playback) return;
    const moment = currentMoment(state.replay, timeline, state.playback);
    isRunning = state.playback.sinceMs !== null && moment.fraction < 1;
    parts ??= addParts(stage);
    parts.forEach(show => show(moment));
    map.triggerRepaint();
  }

  watch(['replay'], ({ replay }) => {
    timeline = timelineOf(replay?.tornadoes ?? []);
  });
  watch(['replay', 'playback', 'look', 'covered', 'recentreCount'], advance);
  map.on('resize', advance);
  map.on('render', () => isRunning && advance());
}
