import type { ReactNode } from 'react';
import type { HistoricWarning } from '../../utils/replay/historicWarning';
import { Fill } from '../shared/components/Fill';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';

interface Props {
  warning: HistoricWarning;
  /** The versions of the same warning, oldest first. */
  versions: HistoricWarning[];
  timeZone: string;
}

export function WarningTimes({ warning, versions, timeZone }: Props): ReactNode {
  const { t, format } = useWording();
  const last = versions.at(-1) ?? warning;
  const times = [
    { label: t('warnings:detail.issued'), timeMs: warning.issuedMs },
    { label: t('warnings:detail.expired'), timeMs: warning.expiresMs },
  ];
  return (
    <>
      <Row>
        {times.map(({ label, timeMs }) => (
          <Fill key={label} accessible>
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
            <Text variant="headline">{format.zonedTime(timeMs, timeZone)}</Text>
          </Fill>
        ))}
      </Row>
      {last !== warning && (
        <Text variant="footnote" color="textSecondary">
          {t('warnings:detail.replaced', { time: format.time(last.expiresMs, timeZone) })}
        </Text>
      )}
    </>
  );
}
