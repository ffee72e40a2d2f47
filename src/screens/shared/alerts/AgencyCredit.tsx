import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Country } from '../../../utils/places/place';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import type { Color } from '../theme/useColor';

/** Canada's licence asks for this credit, word for word, wherever its data is shown. */
export function AgencyCredit({
  agency,
  color = 'textTertiary',
}: {
  agency: Country;
  color?: Color;
}): ReactNode {
  const { t } = useWording();
  return (
    <Text variant="caption" color={color} style={styles.credit}>
      {t(`alerts:credit.${agency}`)}
    </Text>
  );
}

const styles = StyleSheet.create({ credit: { textAlign: 'center' } });
