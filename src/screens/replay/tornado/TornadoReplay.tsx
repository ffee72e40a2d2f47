import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { passageOf, pointAtTime } from '../../../utils/replay/passage';
import { SPEEDS } from '../../../utils/replay/playback';
import { timelineOf } from '../../../utils/replay/timeline';
import { warningBands } from '../../../utils/replay/warningBands';
import { strongestOver } from '../../../utils/replay/warnings/inForce';
import { withUntimedUpdates } from '../../../utils/replay/warnings/untimedUpdates';
import { lastValue } from '../../../utils/time/reading';
import type { TornadoEvent } from '../../../utils/tornadoes/tornado';
import { tornadoTitle } from '../../../utils/tornadoes/tornadoWording';
import { Fill } from '../../shared/components/Fill';
import { Row } from '../../shared/components/Row';
import { Segmented } from '../../shared/components/Segmented';
import { useWording } from '../../shared/hooks/useWording';
import { useHistoricWarnings } from '../../shared/warnings/useHistoricWarnings';
import { WARNING_LOOKS } from '../../shared/warnings/warningLooks';
import { PlayerPanel } from '../player/PlayerPanel';
import { usePlayer } from '../player/usePlayer';
import { ReplayHeader } from '../ReplayHeader';
import { ReplayMap } from '../ReplayMap';
import { panelWords, recordGaps } from './tornadoWords';
import { useTornadoScene } from './useTornadoScene';
import { WarningBands } from './WarningBands';
import { WarningBanner } from './WarningBanner';
import { WarningsButton } from './WarningsButton';

const MODES = ['2d', '3d'] as const;
const NONE_YET: HistoricWarning[] = [];

interface Props {
  event: TornadoEvent;
  linkedFraction?: number;
  mode: (typeof MODES)[number];
  onModeChange: (mode: Props['mode']) => void;
}

export function TornadoReplay({ event, linkedFraction, mode, onModeChange }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  const passage = useMemo(() => passageOf(event), [event]);
  const timeline = useMemo(() => timelineOf([passage]), [passage]);
  const player = usePlayer(timeline, SPEEDS.tornado, linkedFraction);
  const reading = useHistoricWarnings(event);
  const warnings = lastValue(reading.state) ?? NONE_YET;
  const scene = useTornadoScene(event, passage, warnings, mode === '3d');

  const { timeMs } = player;
  const { timeZone } = event;
  const cover = withUntimedUpdates(warnings);
  const bands = warningBands(cover, timeline);
  const overhead = strongestOver(cover, pointAtTime(passage, timeMs), timeMs);
  const notes = [
    overhead !== null && !warnings.includes(overhead) && t('replay:note.untimedUpdate'),
    ...recordGaps(wording, event),
    mode === '3d' && t('replay:note.illustration'),
  ].filter(note => note !== false);

  function openWarning(warningId: string | undefined): void {
    if (warningId !== undefined) navigation.navigate('WarningDetail', { id: event.id, warningId });
  }

  return (
    <Fill>
      <ReplayMap
        player={player}
        scene={scene}
        mainEvent={event}
        notes={notes}
        onPress={({ ids }) => openWarning(ids.find(id => warnings.some(warning => warning.id === id)))}
      >
        <ReplayHeader
          title={tornadoTitle(t, event)}
          rating={event.rating}
          date={format.date(event.startTimeMs, timeZone)}
        >
          <Segmented
            look="floating"
            options={MODES}
            value={mode}
            labelOf={option => t(`replay:mode.${option}`)}
            onChange={onModeChange}
          />
        </ReplayHeader>
        <Row>
          <WarningBanner reading={reading} warning={overhead} timeZone={timeZone} onOpen={openWarning} />
          <WarningsButton reading={reading} player={player} timeZone={timeZone} onOpen={openWarning} />
        </Row>
      </ReplayMap>
      <PlayerPanel
        {...panelWords(wording, event, timeline, timeMs)}
        player={player}
        legend={bands.map(({ level }) => ({
          label: t(`warnings:short.${level}`),
          color: WARNING_LOOKS[level].stroke,
        }))}
      >
        <WarningBands bands={bands} />
      </PlayerPanel>
    </Fill>
  );
}
