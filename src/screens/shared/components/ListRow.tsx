import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/theme';
import type { Color } from '../theme/useColor';
import { Fill } from './Fill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: ReactNode;
  detail?: string;
  icon?: IconName;
  /** For the icon and the title. */
  color?: Color;
  onPress?: () => void;
  /** Adds a chevron: a press opens another screen. */
  hasChevron?: boolean;
  testID?: string;
  /** Shown at the far end. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  color,
  onPress,
  hasChevron = false,
  testID,
  children,
}: Props): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} testID={testID} style={styles.row}>
      {icon && <Icon name={icon} color={color} size={22} />}
      <Fill>
        <Text color={color}>{title}</Text>
        {detail !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        )}
      </Fill>
      {children}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.button,
    paddingVertical: spacing.sm,
  },
});
