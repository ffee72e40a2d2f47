import type { ReactNode } from 'react';
import { View } from 'react-native';
import { floatingPlate } from '../shared/theme/plates';
import { spacing, themedStyles } from '../shared/theme/theme';
import { CompactText } from './CompactText';

export function Captions({ lines }: { lines: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      {lines.map(line => (
        <CompactText key={line} style={styles.line} color="text">
          {line}
        </CompactText>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plate: {
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: spacing.md,
    ...floatingPlate(colors),
  },
  line: { textAlign: 'center' },
}));
