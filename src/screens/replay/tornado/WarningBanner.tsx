import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { warningLevel } from '../../../utils/replay/warnings/warningLevel';
import { fetchedOf } from '../../../utils/time/reading';
import { Fill } from '../../shared/components/Fill';
import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import type { LiveReading } from '../../shared/hooks/useFeed';
import { useWording } from '../../shared/hooks/useWording';
import { floatingPlate } from '../../shared/theme/plates';
import { radius, size, spacing, themedStyles } from '../../shared/theme/theme';
import { WARNING_LOOKS } from '../../shared/warnings/warningLooks';
import { CompactText } from '../CompactText';

interface Props {
  reading: LiveReading<HistoricWarning[]>;
  /** The strongest one over the tornado now. */
  warning: HistoricWarning | null;
  timeZone: string;
  onOpen: (warningId: string) => void;
}

function WhyNone({ reading: { state, isChecking, refresh } }: Pick<Props, 'reading'>): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  if (state.status === 'failed' && state.failure.kind !== 'notCovered') {
    return (
      <Touchable
        accessibilityHint={t('common:retry')}
        disabled={isChecking}
        onPress={() => void refresh()}
        style={[styles.banner, styles.quiet]}
      >
        <Icon name="refresh" color="accent" size={20} />
        <Fill>
          <CompactText variant="label" color="text">
            {t('warnings:notLoaded')}
          </CompactText>
          <CompactText>{t(`common:failure.${state.failure.kind}`)}</CompactText>
        </Fill>
      </Touchable>
    );
  }
  const unread = state.status === 'failed' ? 'warnings:notOnRecord.title' : 'replay:warnings.loading';
  return (
    <View style={[styles.banner, styles.quiet]}>
      <Icon name="history" size={20} />
      <Fill>
        <CompactText variant="footnote">
          {t(fetchedOf(state) ? 'replay:warnings.noneOver' : unread)}
        </CompactText>
      </Fill>
    </View>
  );
}

/** Names the warning over the tornado, or says why it names none. */
export function WarningBanner({ reading, warning, timeZone, onOpen }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  if (warning === null) return <WhyNone reading={reading} />;

  const level = warningLevel(warning);
  const { badge, onBadge } = WARNING_LOOKS[level];
  return (
    <Touchable onPress={() => onOpen(warning.id)} style={[styles.banner, { backgroundColor: badge }]}>
      <Icon name="history" color={onBadge} size={20} />
      <Fill>
        <CompactText variant="bodyStrong" color={onBadge}>
          {t(`warnings:level.${level}`)}
        </CompactText>
        <CompactText color={onBadge}>
          {t('replay:warnings.archived', { time: format.time(warning.issuedMs, timeZone) })}
        </CompactText>
      </Fill>
      <Icon name="chevron-right" color={onBadge} size={20} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  quiet: floatingPlate(colors),
}));
