import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DownloadState } from '../../store/downloads/downloadsSlice';
import { removeDownload, startDownload } from '../../store/downloads/downloadThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Translate } from '../../utils/i18n/createI18n';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { Icon } from '../shared/components/Icon';
import { ListRow } from '../shared/components/ListRow';
import { Meter } from '../shared/components/Meter';
import { Touchable } from '../shared/components/Touchable';
import { useDownloadsListed } from '../shared/downloads/useDownloads';
import { useWording } from '../shared/hooks/useWording';
import { radius, themedStyles } from '../shared/theme/theme';

function statusText(t: Translate, state: DownloadState): string {
  if (state.status === 'saved') return t('downloads:saved');
  if (state.status === 'running')
    return t('downloads:running', { percent: Math.floor(state.progress * 100) });
  return state.problem === 'notSaved' || state.problem === 'damaged'
    ? t(`downloads:${state.problem}`)
    : t('downloads:sourceFailed', { reason: t(`common:failure.${state.problem}`) });
}

export function DownloadToggle({ event }: { event: TornadoEvent }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isListed = useDownloadsListed();
  const state = useAppSelector(({ downloads }) => downloads.byId[event.id]);
  const hasFailed = state?.status === 'failed';
  const isOn = state !== undefined && !hasFailed;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-busy={state?.status === 'running'}
      aria-live="polite"
      disabled={!isListed}
      onPress={() => void dispatch(isOn ? removeDownload(event.id) : startDownload(event))}
    >
      <ListRow
        icon={hasFailed ? 'alert-circle-outline' : 'tray-arrow-down'}
        title={t('downloads:toggle')}
        detail={state && statusText(t, state)}
      >
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={isOn ? styles.thumbOn : styles.thumbOff}>
            {state?.status === 'saved' && <Icon name="check" color="accent" size={16} />}
          </View>
        </View>
      </ListRow>
      {state?.status === 'running' && (
        <View style={styles.progress}>
          <Meter fraction={state.progress} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumbOff: { width: 16, height: 16, margin: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { width: 24, height: 24, padding: 4, borderRadius: radius.pill, backgroundColor: colors.onAccent },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
