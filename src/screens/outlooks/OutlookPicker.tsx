import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  OUTLOOK_DAYS,
  OUTLOOK_LAYERS,
  type OutlookDay,
  type OutlookLayer,
} from '../../utils/outlooks/outlook';
import { Chip } from '../shared/components/Chip';
import { Segmented } from '../shared/components/Segmented';
import { useWording } from '../shared/hooks/useWording';
import { readableColumn, spacing } from '../shared/theme/theme';

interface Choice {
  day: OutlookDay;
  layer: OutlookLayer;
}

export interface PickerProps {
  choice: Choice;
  onChoose: (change: Partial<Choice>) => void;
}

export function OutlookPicker({ choice, onChoose }: PickerProps): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.picker}>
      <Segmented
        look="floating"
        options={OUTLOOK_DAYS}
        value={choice.day}
        labelOf={day => t('outlooks:day', { day })}
        onChange={day => onChoose({ day })}
        style={styles.days}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.layers}>
        {OUTLOOK_LAYERS.map(layer => (
          <Chip
            key={layer}
            label={t(`outlooks:layer.${layer}`)}
            isSelected={layer === choice.layer}
            onPress={() => onChoose({ layer })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { ...readableColumn, paddingTop: spacing.sm },
  days: { marginHorizontal: spacing.gutter },
  layers: { flexGrow: 1, justifyContent: 'space-evenly', paddingVertical: spacing.sm },
});
