import type { ReactNode } from 'react';
import type { HistoricWarning } from '../../utils/replay/historicWarning';
import { Button } from '../shared/components/Button';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';

interface Props {
  warning: HistoricWarning;
  /** All of the tornado's, oldest first. */
  warnings: HistoricWarning[];
  onStep: (warningId: string) => void;
}

/** Leads through a tornado's warnings in the order they were issued. */
export function WarningStepper({ warning, warnings, onStep }: Props): ReactNode {
  const { t } = useWording();
  const index = warnings.indexOf(warning);

  function stepButton(direction: 'earlier' | 'later', target: HistoricWarning | undefined): ReactNode {
    return (
      <Button
        look="text"
        label={t(`warnings:detail.${direction}`)}
        disabled={target === undefined}
        onPress={() => target && onStep(target.id)}
      />
    );
  }

  return (
    <Row spread>
      {stepButton('earlier', warnings[index - 1])}
      <Text variant="footnote" color="textSecondary">
        {t('warnings:detail.position', { position: index + 1, total: warnings.length })}
      </Text>
      {stepButton('later', warnings[index + 1])}
    </Row>
  );
}
