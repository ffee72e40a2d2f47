import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { outbreakPassages, runningTotals } from '../../../utils/replay/outbreakProgress';
import { SPEEDS } from '../../../utils/replay/playback';
import { timelineOf } from '../../../utils/replay/timeline';
import { outbreakDays } from '../../../utils/tornadoes/tornadoWording';
import { Fill } from '../../shared/components/Fill';
import { useWording } from '../../shared/hooks/useWording';
import type { MapPress } from '../../shared/map/protocol';
import { useMapLook } from '../../shared/map/useMapLook';
import { PlayerPanel } from '../player/PlayerPanel';
import { usePlayer } from '../player/usePlayer';
import { ReplayHeader } from '../ReplayHeader';
import { ReplayMap } from '../ReplayMap';
import { ActivityHistogram } from './ActivityHistogram';
import { outbreakScene, ratingLegend } from './outbreakScene';
import { outbreakNotes, panelWords } from './outbreakWords';
import { TotalsStrip } from './TotalsStrip';
import type { OutbreakOnHand } from './useOutbreak';

interface Props {
  onHand: OutbreakOnHand;
  linkedFraction?: number;
}

export function OutbreakReplay({ onHand, linkedFraction }: Props): ReactNode {
  const { outbreak, events, mainEvent } = onHand;
  const wording = useWording();
  const navigation = useNavigation();
  const { scheme } = useMapLook(false);
  const passages = useMemo(() => outbreakPassages(events), [events]);
  const timeline = useMemo(() => timelineOf(passages), [passages]);
  const scene = useMemo(() => outbreakScene(passages, scheme), [passages, scheme]);
  const player = usePlayer(timeline, SPEEDS.outbreak, linkedFraction);
  const totals = runningTotals(passages, player.timeMs);

  function openPressed({ ids }: MapPress): void {
    const id = ids.find(pressed => events.some(event => event.id === pressed));
    if (id !== undefined) navigation.navigate('Event', { id });
  }

  return (
    <Fill>
      <ReplayMap
        player={player}
        scene={scene}
        mainEvent={mainEvent}
        notes={outbreakNotes(wording, onHand, timeline)}
        onPress={openPressed}
      >
        <ReplayHeader
          title={outbreak.name}
          rating={outbreak.topRating}
          date={outbreakDays(wording, outbreak)}
        />
        <TotalsStrip totals={totals} />
      </ReplayMap>
      <PlayerPanel
        {...panelWords(wording, onHand, player, totals)}
        player={player}
        legend={ratingLegend(outbreak.topRating, scheme)}
      >
        <ActivityHistogram passages={passages} timeline={timeline} />
      </PlayerPanel>
    </Fill>
  );
}
