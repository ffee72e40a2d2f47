import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../shared/components/Text';
import { spacing, themedStyles } from '../shared/theme/theme';

export function Captions({ lines }: { lines: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      {lines.map(line => (
        <Text key={line} variant="caption" maxFontSizeMultiplier={1.3} style={styles.line}>
          {line}
        </Text>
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
