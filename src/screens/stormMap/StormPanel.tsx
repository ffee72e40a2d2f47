import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Notice } from '../shared/components/Notice';
import { Panel } from '../shared/components/Panel';
import { ReadingView } from '../shared/components/ReadingView';
import { Row } from '../shared/components/Row';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { LayerButton } from './LayerButton';
import { RadarBar } from './RadarBar';
import { RadarLegend } from './RadarLegend';
import { STORM_LAYERS, type StormLayer } from './stormItem';
import type { LiveRadar } from './useLiveRadar';
import type { StormLayers } from './useStormLayers';

interface Props {
  radar: LiveRadar;
  layers: StormLayers;
  timeZone: string;
  onOpen: (layer: StormLayer) => void;
  onLayout: ViewProps['onLayout'];
}

export function StormPanel({ radar, layers, timeZone, onOpen, onLayout }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Panel onLayout={onLayout} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <ReadingView
          reading={radar.reading}
          icon="radar"
          failureTitle={t('stormMap:radar.failed')}
          timeZone={timeZone}
          placeholder={<Notice icon="radar" detail={t('stormMap:radar.loading')} />}
        >
          {({ timesMs }) => (
            <>
              <RadarBar radar={radar} timesMs={timesMs} timeZone={timeZone} />
              <RadarLegend />
            </>
          )}
        </ReadingView>
        <Row>
          {STORM_LAYERS.map(layer => (
            <LayerButton
              key={layer}
              layer={layer}
              state={layers[layer].state}
              onPress={() => onOpen(layer)}
            />
          ))}
        </Row>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto', maxHeight: '50%' },
  content: { gap: spacing.md, padding: spacing.gutter },
});
