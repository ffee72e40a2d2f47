import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { HistoricWarning } from '../../utils/replay/historicWarning';
import type { Passage } from '../../utils/replay/passage';
import { leadTime, warnedShare } from '../../utils/replay/warnings/leadTime';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { Meter } from '../shared/components/Meter';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { radius, spacing, themedStyles } from '../shared/theme/theme';
import { leadText } from './eventWords';

interface Props {
  event: TornadoRecord;
  passage: Passage;
  warnings: HistoricWarning[];
}

export function LeadTimeCard({ event, passage, warnings }: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const lead = leadTime(warnings, { point: event.start, timeMs: event.startTimeMs }, event.startTimeMs);
  const share = useMemo(() => warnedShare(warnings, passage), [warnings, passage]);
  return (
    <View testID="lead-time" style={styles.card}>
      <View>
        <Text variant="title">{leadText(t, lead, 'headline')}</Text>
        <Text variant="footnote" color="textSecondary">
          {t('event:lead.atTouchdown')}
        </Text>
      </View>
      {passage.lengthKm > 0 && (
        <View style={styles.share}>
          <Meter fraction={share} trackColor="surface" />
          <Text variant="footnote" color="textSecondary">
            {t('event:lead.share', { percent: Math.round(share * 100) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.cardPadding,
    borderRadius: radius.banner,
    backgroundColor: colors.surfaceRaised,
  },
  share: { gap: spacing.sm },
}));
