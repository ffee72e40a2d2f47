import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../shared/components/Row';
import { Segmented, type SegmentedProps } from '../shared/components/Segmented';
import { Text } from '../shared/components/Text';

const SEGMENT_WIDTH = 58;

/** A named choice. With large text, the control drops below its name. */
export function ChoiceRow<Value extends string>({
  title,
  ...choice
}: SegmentedProps<Value> & { title: string }): ReactNode {
  return (
    <Row spread wrap gap="xs" role="group" aria-label={title} style={styles.row}>
      <Text>{title}</Text>
      <Segmented {...choice} style={{ minWidth: choice.options.length * SEGMENT_WIDTH }} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
