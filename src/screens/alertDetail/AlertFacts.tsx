import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../utils/alerts/alert';
import { senderOf } from '../../utils/alerts/alertWording';
import { useClockSelector } from '../shared/hooks/useClockSelector';
import { ListCard } from '../shared/components/ListCard';
import { ListRow } from '../shared/components/ListRow';
import { SectionLabel } from '../shared/components/SectionLabel';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';

export function AlertFacts({ alert, timeZone }: { alert: Alert; timeZone: string }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const hasBegun = useClockSelector(nowMs => nowMs >= (alert.onsetMs ?? 0));
  const hasExpired = useClockSelector(nowMs => nowMs >= (alert.expiresMs ?? Infinity));
  const when = (timeMs: number | null): string =>
    timeMs === null
      ? t('common:unknown')
      : `${format.date(timeMs, timeZone, 'monthDay')}, ${format.zonedTime(timeMs, timeZone)}`;
  const facts = [
    ['issued', when(alert.issuedMs)],
    [hasBegun ? 'began' : 'starts', when(alert.onsetMs)],
    [hasExpired ? 'expiredAt' : 'expires', when(alert.expiresMs)],
    ['severity', t(`alerts:severity.${alert.severity}`)],
    ['sender', senderOf(wording, alert)],
  ] as const;
  return (
    <>
      <SectionLabel title={t('alerts:detail.facts')} />
      <ListCard>
        {facts.map(([name, value]) => (
          <ListRow key={name} title={t(`alerts:detail.${name}`)} color="textSecondary">
            <Text style={styles.value}>{value}</Text>
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '68%', textAlign: 'right' } });
