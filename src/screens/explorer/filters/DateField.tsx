import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Fill } from '../../shared/components/Fill';
import { Text } from '../../shared/components/Text';
import { radius, size, spacing, themedStyles, tokens, useTheme } from '../../shared/theme/theme';

interface Props extends TextInputProps {
  label: string;
  problem: string | undefined;
}

export function DateField({ label, problem, ...input }: Props): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <Fill style={styles.field}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <TextInput
        {...input}
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={1.5}
        style={[styles.input, problem !== undefined && styles.wrong]}
      />
      {problem !== undefined && (
        <Text variant="footnote" color="danger" role="alert">
          {problem}
        </Text>
      )}
    </Fill>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: spacing.xs, alignSelf: 'flex-start' },
  input: {
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    fontFamily: tokens.type.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
  wrong: { borderColor: colors.danger },
}));
