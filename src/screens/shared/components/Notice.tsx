import type { ReactNode } from 'react';
import { skyPlate } from '../theme/plates';
import { radius, size, spacing, themedStyles } from '../theme/theme';
import type { Color } from '../theme/useColor';
import { Fill } from './Fill';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export type NoticeLook = 'neutral' | 'accent' | 'sky';

interface Props {
  icon: IconName;
  title?: string;
  detail?: string;
  look?: NoticeLook;
  testID?: string;
  /** Shown at the far end, such as a text button. */
  children?: ReactNode;
}

/** A strip that says something about the content around it. */
export function Notice({ icon, title, detail, look = 'neutral', testID, children }: Props): ReactNode {
  const styles = useStyles();
  const ink: Color | undefined = look === 'accent' ? 'onAccentContainer' : undefined;
  return (
    <Row gap="md" testID={testID} style={[styles.strip, styles[look]]}>
      <Icon name={icon} color={ink} size={22} />
      <Fill style={styles.words}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={ink}>
            {title}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="footnote" color={ink ?? 'textSecondary'}>
            {detail}
          </Text>
        )}
      </Fill>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { minHeight: size.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radius.banner },
  words: { paddingVertical: spacing.sm + 2 },
  neutral: { backgroundColor: colors.surfaceRaised },
  accent: { backgroundColor: colors.accentContainer },
  sky: skyPlate(colors),
}));
