import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../shared/components/Text';

/** Text that shares the screen with the map. It grows only so far, since nothing here can scroll. */
export function CompactText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} {...props} />;
}
