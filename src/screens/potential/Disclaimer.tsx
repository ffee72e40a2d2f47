import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fill } from '../shared/components/Fill';
import { Icon } from '../shared/components/Icon';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useBottomInset } from '../shared/hooks/useBottomInset';
import { useWording } from '../shared/hooks/useWording';
import { readableColumn, spacing, themedStyles } from '../shared/theme/theme';

/** Pinned under whatever scrolls. */
export function Disclaimer(): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      <Row gap="md" style={styles.content}>
        <Icon name="shield-alert-outline" size={22} />
        <Fill>
          <Text variant="footnote">{t('potential:disclaimer')}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('potential:followOfficial')}
          </Text>
        </Fill>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: { backgroundColor: colors.surfaceRaised },
  content: { ...readableColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm + 2 },
}));
