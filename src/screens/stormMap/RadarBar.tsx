import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MINUTE_MS } from '../../utils/time/durations';
import { Fill } from '../shared/components/Fill';
import { IconButton } from '../shared/components/IconButton';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useNow } from '../shared/hooks/useClockSelector';
import { useWording } from '../shared/hooks/useWording';
import { radius, themedStyles } from '../shared/theme/theme';
import type { LiveRadar } from './useLiveRadar';

/** Both services add a frame every few minutes. */
const DELAYED_AFTER_MS = 20 * MINUTE_MS;

interface Props {
  radar: LiveRadar;
  timesMs: number[];
  timeZone: string;
}

/** An empty picture may be a dry day or a failure, so the caption always says which. */
function captionOf(
  status: LiveRadar['frameStatus'],
  isDelayed: boolean,
): 'framePending' | 'frameFailed' | 'delayed' | 'age' {
  if (status === undefined) return 'framePending';
  if (status === 'failed') return 'frameFailed';
  return isDelayed ? 'delayed' : 'age';
}

export function RadarBar({ radar, timesMs, timeZone }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const newestMs = Math.max(...timesMs);
  const frameMs = timesMs[radar.shown] ?? newestMs;
  const caption = captionOf(radar.frameStatus, nowMs - newestMs > DELAYED_AFTER_MS);
  return (
    <Row gap="md">
      <IconButton
        look="plain"
        icon={radar.isPlaying ? 'pause' : 'play'}
        label={t(radar.isPlaying ? 'stormMap:radar.pause' : 'stormMap:radar.play')}
        color="onAccent"
        onPress={radar.togglePlaying}
        style={styles.lit}
      />
      <Fill>
        <Text variant="headline" testID="radar-time" style={styles.time}>
          {format.zonedTime(frameMs, timeZone)}
        </Text>
        <Text
          variant="footnote"
          color={caption === 'frameFailed' || caption === 'delayed' ? 'danger' : 'textSecondary'}
        >
          {t(`stormMap:radar.${caption}`, { age: format.duration(Math.max(MINUTE_MS, nowMs - frameMs)) })}
        </Text>
      </Fill>
      <Row gap="xs" aria-hidden>
        {timesMs.map(timeMs => (
          <View key={timeMs} style={[styles.tick, timeMs <= frameMs && styles.lit]} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  time: { fontVariant: ['tabular-nums'] },
  tick: { width: 6, height: 18, borderRadius: radius.pill, backgroundColor: colors.meterTrack },
  lit: { backgroundColor: colors.accent },
}));
