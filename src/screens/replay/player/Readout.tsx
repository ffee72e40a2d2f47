import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../shared/components/Row';
import { Text, type TextVariant } from '../../shared/components/Text';

/** A figure and the small print beside it, such as "9:31", "pm CST" and "Apr 27". */
export interface Figure {
  value: string;
  unit: string;
  heading: string;
}

export function Readout({ value, unit, heading, variant }: Figure & { variant: TextVariant }): ReactNode {
  return (
    <Row style={styles.readout}>
      <Text variant={variant}>{value}</Text>
      <View style={styles.readout}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {heading}
        </Text>
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {unit}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ readout: { flexShrink: 1 } });
