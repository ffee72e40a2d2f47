import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Translate } from '../../../utils/i18n/createI18n';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { warningLevel } from '../../../utils/replay/warnings/warningLevel';
import type { ReadingState } from '../../../utils/time/reading';
import { Fill } from '../../shared/components/Fill';
import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { useWording } from '../../shared/hooks/useWording';
import { radius, size, spacing, themedStyles } from '../../shared/theme/theme';
import { WARNING_LOOKS } from '../../shared/warnings/warningLooks';
import { CompactText } from '../CompactText';

interface Props {
  state: ReadingState<HistoricWarning[]>;
  /** The strongest one over the tornado now. */
  warning: HistoricWarning | null;
  timeZone: string;
  onOpen: (warningId: string) => void;
}

function whyNone(t: Translate, state: Props['state']): string[] {
  if (state.status === 'loading') return [t('replay:warnings.loading')];
  if (state.status !== 'failed') return [t('replay:warnings.noneOver')];
  return state.failure.kind === 'notCovered'
    ? [t('warnings:notOnRecord.title')]
    : [t('warnings:notLoaded'), t(`common:failure.${state.failure.kind}`)];
}

/** Names the warning over the tornado, or says why it names none. */
export function WarningBanner({ state, warning, timeZone, onOpen }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  if (warning === null) {
    return (
      <View style={[styles.banner, styles.quiet]}>
        <Icon name="history" size={20} />
        <Fill>
          {whyNone(t, state).map(line => (
            <CompactText key={line} variant="footnote">
              {line}
            </CompactText>
          ))}
        </Fill>
      </View>
    );
  }

  const level = warningLevel(warning);
  const { badge, onBadge } = WARNING_LOOKS[level];
  return (
    <Touchable onPress={() => onOpen(warning.id)} style={[styles.banner, { backgroundColor: badge }]}>
      <Icon name="history" color={onBadge} size={20} />
      <Fill>
        <CompactText variant="bodyStrong" color={onBadge} numberOfLines={1}>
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
    borderRadius: radius.control,
  },
  quiet: { backgroundColor: colors.floating, borderWidth: 1, borderColor: colors.divider },
}));
