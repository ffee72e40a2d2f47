import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../theme/theme';
import { useColor, type Color } from '../theme/useColor';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  fill?: Color;
  ink?: Color;
  /** `stamp` is a squarer one in capitals, for an agency's tags such as PDS. */
  look?: 'pill' | 'stamp';
}

/** A short label on a coloured ground. It cannot be pressed. */
export function Tag({
  label,
  icon,
  fill = 'accentContainer',
  ink = 'onAccentContainer',
  look = 'pill',
}: Props): ReactNode {
  return (
    <Row gap="xs" style={[styles[look], { backgroundColor: useColor(fill) }]}>
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Text variant={look === 'pill' ? 'label' : 'overline'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, borderRadius: radius.pill, paddingHorizontal: spacing.md, paddingVertical: 6 },
  stamp: { borderRadius: radius.badge, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
