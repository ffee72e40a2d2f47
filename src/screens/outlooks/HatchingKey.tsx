import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { describeIntensity } from '../../utils/outlooks/describeRisk';
import type { Outlook } from '../../utils/outlooks/outlook';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { HATCHES } from '../shared/map/hatches';
import { spacing, useTheme } from '../shared/theme/theme';
import { HATCH_DENSITY } from './hatching';

/** The legend of the hatched areas on this map, if it has any. */
export function HatchingKey({ outlook: { layer, areas } }: { outlook: Outlook }): ReactNode {
  const wording = useWording();
  const { colors } = useTheme();
  const intensities = new Set(areas.flatMap(level => (level.kind === 'intensity' ? level.intensity : [])));
  if (layer === 'categorical' || intensities.size === 0) return null;
  return (
    <Row wrap gap="lg" style={styles.key}>
      {[...intensities].map(intensity => (
        <Row key={intensity}>
          <Svg aria-hidden width={16} height={16} viewBox="-8 -8 16 16" stroke={colors.text} fill="none">
            <Rect x={-7.5} y={-7.5} width={15} height={15} />
            <Path d={HATCHES[HATCH_DENSITY[intensity]]} />
          </Svg>
          <Text variant="caption" color="textSecondary">
            {describeIntensity(layer, intensity, wording)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ key: { rowGap: spacing.xs } });
