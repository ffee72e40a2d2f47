import type { ReactNode } from 'react';
import { View } from 'react-native';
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
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.floating,
  },
  line: { textAlign: 'center' },
}));
