import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../utils/i18n/wording';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { Divider } from '../shared/components/Divider';
import { ListRow } from '../shared/components/ListRow';
import { Tag } from '../shared/components/Tag';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { DownloadToggle } from './DownloadToggle';
import { EndPoints } from './EndPoints';
import { OutbreakLink } from './OutbreakLink';

const UNSURVEYED_TAG = { fill: 'surfaceRaised', ink: 'textSecondary' };
const QUALITY_TAGS = {
  surveyed: { icon: 'check' },
  centerline: UNSURVEYED_TAG,
  endpoints: UNSURVEYED_TAG,
} as const;

export function RecordRows({ event }: { event: TornadoEvent }): ReactNode {
  const { t } = useWording();
  const { trackQuality, source, shapeSource, outbreakId, footprintGeo } = event;
  return (
    <View>
      <Divider />
      <EndPoints event={event} />
      <Divider />
      <ListRow icon="vector-polyline" title={t('event:trackQuality')}>
        <Tag label={t(`event:quality.${trackQuality}`)} {...QUALITY_TAGS[trackQuality]} />
      </ListRow>
      <Divider />
      <ListRow icon="database-outline" title={t('event:source')}>
        <Text color="textSecondary" style={styles.credit}>
          {joinFacts(t(`event:sources.${source}`), shapeSource && t(`event:sources.${shapeSource}`))}
        </Text>
      </ListRow>
      <Divider />
      <DownloadToggle event={event} />
      <Divider />
      {outbreakId !== null && <OutbreakLink outbreakId={outbreakId} />}
      {footprintGeo !== null && (
        <>
          <ListRow
            icon="vector-polygon"
            title={t('event:footprint.title')}
            detail={t('event:footprint.detail')}
          />
          <Divider />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ credit: { maxWidth: '64%', textAlign: 'right' } });
