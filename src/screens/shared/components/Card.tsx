import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { skyPlate } from '../theme/plates';
import { radius, spacing, themedStyles } from '../theme/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** `sky` is translucent, for cards over the animated sky. */
  look?: 'surface' | 'sky';
  onPress?: () => void;
  /** What a screen reader says for a card that can be pressed. Its text, unless set. */
  label?: string;
  /** Lays out the content, which is padded unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, look = 'surface', onPress, label, style, testID }: Props): ReactNode {
  const styles = useStyles();
  const content = { style: [styles.content, style], testID, children };
  return (
    <PaperCard mode="contained" style={[styles.card, styles[look]]}>
      {onPress ? <Touchable onPress={onPress} aria-label={label} {...content} /> : <View {...content} />}
    </PaperCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { borderRadius: radius.card },
  surface: { backgroundColor: colors.surface },
  sky: skyPlate(colors),
  content: { padding: spacing.cardPadding, borderRadius: radius.card, overflow: 'hidden' },
}));
