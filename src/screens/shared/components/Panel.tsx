import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { radius, readableColumn, themedStyles } from '../theme/theme';

/** The surface docked at the foot of a screen, over a map or a backdrop. */
export function Panel({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().panel, { paddingBottom: useBottomInset() }, style]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    ...readableColumn,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
}));
