import type { ReactNode } from 'react';
import { floatingPlate } from '../theme/plates';
import { radius, themedStyles } from '../theme/theme';
import type { Color } from '../theme/useColor';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: Color;
  /** `floating` is a disc that stands clear of a map; `plain` sits in a row. */
  look?: 'floating' | 'plain';
}

export function IconButton({
  icon,
  label,
  color = 'text',
  look = 'floating',
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.button, look === 'floating' && styles.floating, style]}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  floating: floatingPlate(colors),
}));
