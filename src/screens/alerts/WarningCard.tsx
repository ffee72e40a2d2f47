import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../utils/alerts/alert';
import { instructionOf, senderOf } from '../../utils/alerts/alertWording';
import { WarningOverview } from '../shared/alerts/WarningOverview';
import { Card } from '../shared/components/Card';
import { Divider } from '../shared/components/Divider';
import { Icon } from '../shared/components/Icon';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';

const FIRST_TWO_SENTENCES = /^(.+?(?:[.!](?= )|$))(.+?(?:[.!](?= )|$))?/s;

interface Props {
  alert: Alert;
  timeZone: string;
  onPress: () => void;
}

export function WarningCard({ alert, timeZone, onPress }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [, first, second] = instructionOf(wording, alert)[0]?.match(FIRST_TWO_SENTENCES) ?? [];
  return (
    <Card testID="alert-card" onPress={onPress} style={styles.card}>
      <WarningOverview alert={alert} timeZone={timeZone} />
      <View style={styles.foot}>
        {first !== undefined && (
          <>
            <Text numberOfLines={4}>
              <Text variant="bodyStrong">{first}</Text>
              {second}
            </Text>
            <Divider />
          </>
        )}
        <Row gap="xs">
          <Text variant="bodyStrong" color="accent">
            {t('alerts:readWarning')}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={2} style={styles.sender}>
            {senderOf(wording, alert)}
          </Text>
          <Icon name="chevron-right" size={20} />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  foot: { gap: spacing.md, paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.md + 2 },
  sender: { flex: 1, textAlign: 'right' },
});
