import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themedStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** What to do next, as a button. */
  children?: ReactNode;
}

/** Stands where content would be, and says why there is none. */
export function EmptyState({ icon, title, detail, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} />
      </View>
      <Text variant="headline" role="heading" style={styles.centred}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="textSecondary" style={styles.centred}>
          {detail}
        </Text>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  disc: {
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  centred: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: spacing.sm, minWidth: 180 },
}));
