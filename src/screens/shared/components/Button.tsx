import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, spacing } from '../theme/theme';
import { useColor, type Color } from '../theme/useColor';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'meterTrack', ink: 'text' },
  tonal: { fill: 'accentContainer', ink: 'onAccentContainer' },
  destructive: { fill: 'danger', ink: 'surface' },
  text: { fill: 'transparent', ink: 'accent' },
} satisfies Record<string, { fill: Color; ink: Color }>;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  isBusy?: boolean;
}

export function Button({ label, icon, look = 'primary', isBusy = false, style, ...rest }: Props): ReactNode {
  const ink = useColor(LOOKS[look].ink);
  const backgroundColor = useColor(LOOKS[look].fill);
  return (
    <Touchable
      aria-busy={isBusy}
      {...rest}
      style={[styles.button, look !== 'text' && styles.filled, { backgroundColor }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant="bodyStrong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  filled: { minHeight: size.button, paddingHorizontal: spacing.md, borderRadius: radius.banner },
  label: { flexShrink: 1, textAlign: 'center' },
});
