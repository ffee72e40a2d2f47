import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../../utils/alerts/alert';
import { areasInBrief } from '../../../utils/alerts/alertWording';
import { Fill } from '../components/Fill';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import { radius, size, useTheme } from '../theme/theme';
import { alertColors, severityColors } from './alertColors';
import { alertIcon } from './alertIcon';

interface Props {
  alert: Alert;
  /** The alert's name unless set. */
  title?: string;
  /** It lies on the alert's own colour. */
  isFilled?: boolean;
  hasChevron?: boolean;
}

/** An alert's icon, name and area. */
export function AlertTitle({
  alert,
  title = alert.event,
  isFilled = false,
  hasChevron = false,
}: Props): ReactNode {
  const { scheme } = useTheme();
  const { fill, ink } =
    alert.status === 'active' ? alertColors(alert, scheme) : severityColors('unknown', scheme);
  const areas = areasInBrief(useWording(), alert);
  return (
    <Row gap="md">
      <View style={[styles.tile, { backgroundColor: isFilled ? ink : fill }]}>
        <Icon name={alertIcon(alert)} color={isFilled ? fill : ink} />
      </View>
      <Fill>
        <Text variant={isFilled ? 'title' : 'headline'} color={isFilled ? ink : 'text'}>
          {title}
        </Text>
        {areas !== '' && (
          <Text variant="footnote" color={isFilled ? ink : 'textSecondary'} numberOfLines={2}>
            {areas}
          </Text>
        )}
      </Fill>
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
