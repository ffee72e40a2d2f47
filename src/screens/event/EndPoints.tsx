import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../utils/geo/point';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { Icon, type IconName } from '../shared/components/Icon';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { coordinates, endNames } from './eventWords';

function EndPoint({ icon, label, point }: { icon: IconName; label: string; point: Point | null }): ReactNode {
  const wording = useWording();
  return (
    <View accessible style={styles.end}>
      <Row>
        <Icon name={icon} color="text" size={12} />
        <Text variant="footnote" color="textSecondary">
          {label}
        </Text>
      </Row>
      <Text variant="footnote" selectable>
        {point === null ? wording.t('event:notOnRecord') : coordinates(wording, point)}
      </Text>
    </View>
  );
}

export function EndPoints({ event }: { event: TornadoRecord }): ReactNode {
  const { t } = useWording();
  const names = endNames(t, event);
  return (
    <Row wrap gap="xs" style={styles.row}>
      <EndPoint icon="circle-outline" label={names.start} point={event.start} />
      <EndPoint icon="circle" label={names.end} point={event.end} />
      {event.isStartEstimated && (
        <Text variant="footnote" color="textSecondary">
          {t('event:startMoved')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  end: { flexGrow: 1, minWidth: '45%', gap: 2 },
});
