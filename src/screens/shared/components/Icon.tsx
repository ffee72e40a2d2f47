import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { size as sizes } from '../theme/theme';
import { useColor, type Color } from '../theme/useColor';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, color = 'textSecondary', size = sizes.icon }: Props): ReactNode {
  return <MaterialDesignIcons name={name} color={useColor(color)} size={size} aria-hidden />;
}
