import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoricWarning } from '../../utils/replay/historicWarning';
import { withUntimedUpdates } from '../../utils/replay/warnings/untimedUpdates';
import { warningLevel } from '../../utils/replay/warnings/warningLevel';
import { Card } from '../shared/components/Card';
import { Divider } from '../shared/components/Divider';
import { Fill } from '../shared/components/Fill';
import { Icon } from '../shared/components/Icon';
import { Row } from '../shared/components/Row';
import { Tag } from '../shared/components/Tag';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { WARNING_LOOKS } from '../shared/warnings/warningLooks';
import { WarningTimes } from './WarningTimes';

const TAGS = ['emergency', 'pds'] as const;

interface Props {
  warning: HistoricWarning;
  /** All of the tornado's, this one's other versions among them. */
  warnings: HistoricWarning[];
  timeZone: string;
}

export function WarningSummary({ warning, warnings, timeZone }: Props): ReactNode {
  const { t } = useWording();
  const { kind, office, number } = warning;
  const { badge, onBadge } = WARNING_LOOKS[warningLevel(warning)];
  const versions = withUntimedUpdates(warnings).filter(
    other => other.kind === kind && other.office === office && other.number === number,
  );
  return (
    <Card testID="warning-summary" style={styles.card}>
      <Row gap="md" style={[styles.part, { backgroundColor: badge }]}>
        <Icon name="history" color={onBadge} />
        <Fill>
          <Text variant="title" role="heading" color={onBadge}>
            {t(`warnings:level.${kind}`)}
          </Text>
          <Text variant="footnote" color={onBadge}>
            {t('warnings:detail.office', { office, number })}
          </Text>
        </Fill>
      </Row>
      <View style={styles.part}>
        <WarningTimes warning={warning} versions={versions} timeZone={timeZone} />
        {TAGS.filter(tag => warning[tag]).map(tag => (
          <View key={tag} style={styles.tag}>
            <Divider />
            <Row style={styles.stamp}>
              <Tag
                look="stamp"
                label={t(`alerts:tag.${tag}`)}
                fill={WARNING_LOOKS[tag].badge}
                ink={WARNING_LOOKS[tag].onBadge}
              />
            </Row>
            <Text variant="footnote" color="textSecondary">
              {t(`warnings:meaning.${tag}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  part: { gap: spacing.md, padding: spacing.cardPadding },
  tag: { gap: spacing.xs },
  stamp: { marginTop: spacing.sm },
});
