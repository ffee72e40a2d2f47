import { memo, type ReactNode } from 'react';
import { Chip as PaperChip } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { radius, size, spacing, themedStyles, tokens, useTheme } from '../theme/theme';
import { Icon } from './Icon';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Adds a chevron: the chip opens a picker instead of being a choice itself. */
  opensPicker?: boolean;
  /** What a screen reader says, where the label alone does not name the chip's job. */
  spokenLabel?: string;
  testID?: string;
}

const StyledChip = memo(function StyledChip({
  label,
  onPress,
  isSelected = false,
  opensPicker = false,
  spokenLabel,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = useTheme().colors[isSelected ? 'onAccent' : 'text'];
  return (
    <PaperChip
      compact
      selected={isSelected}
      showSelectedCheck={false}
      icon={isSelected && !opensPicker ? () => <Icon name="check" color={ink} size={16} /> : undefined}
      onPress={onPress}
      hitSlop={size.chipHitSlop}
      accessibilityLabel={spokenLabel ?? label}
      maxFontSizeMultiplier={1.5}
      testID={testID}
      style={[styles.chip, isSelected && styles.selected]}
      textStyle={[styles.label, { color: ink }]}
    >
      {label}
      {opensPicker && (
        <>
          {' '}
          <Icon name="chevron-down" color={ink} size={14} />
        </>
      )}
    </PaperChip>
  );
});

/** Paper's chip is slow to render and comes by the dozen, so a new `onPress` alone does not redraw it. */
export function Chip(props: Props): ReactNode {
  return <StyledChip {...props} onPress={useLatestCallback(props.onPress)} />;
}

const useStyles = themedStyles(({ colors }) => ({
  chip: { borderRadius: radius.pill, backgroundColor: colors.floating, borderColor: colors.divider },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: {
    ...tokens.type.label,
    marginVertical: (size.chip - tokens.type.label.lineHeight) / 2,
    marginRight: spacing.md,
  },
}));
