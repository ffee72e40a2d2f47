import { useState, type ReactNode } from 'react';
import {
  readTypedDateRange,
  type DateRange,
  type DateRangeProblem,
} from '../../../utils/time/typedDateRange';
import { dateEdgeLabel, dateRangeLabel } from '../../../utils/tornadoes/dateRangeLabel';
import { Button } from '../../shared/components/Button';
import { Chip } from '../../shared/components/Chip';
import { Row } from '../../shared/components/Row';
import { Text } from '../../shared/components/Text';
import { useClockSelector } from '../../shared/hooks/useClockSelector';
import { useWording } from '../../shared/hooks/useWording';
import { DateField } from './DateField';

function shortcuts(year: number): DateRange[] {
  return [
    { from: undefined, to: undefined },
    { from: `${year - 1}-01-01`, to: undefined },
    { from: `${year - 10}-01-01`, to: undefined },
  ];
}

export function DatesForm({
  range,
  onApply,
}: {
  range: DateRange;
  onApply: (range: DateRange) => void;
}): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const year = useClockSelector(nowMs => new Date(nowMs).getUTCFullYear());
  const [typed, setTyped] = useState({
    from: dateEdgeLabel(wording, range, 'from'),
    to: dateEdgeLabel(wording, range, 'to'),
  });
  const [mistake, setMistake] = useState<DateRangeProblem>();

  function submit(): void {
    const read = readTypedDateRange(typed);
    if ('problem' in read) setMistake(read);
    else onApply(read);
  }

  return (
    <>
      <Row wrap>
        {shortcuts(year).map(shortcut => {
          const label = dateRangeLabel(wording, shortcut) ?? t('explorer:dates.all');
          return (
            <Chip
              key={label}
              label={label}
              isSelected={shortcut.from === range.from && shortcut.to === range.to}
              onPress={() => onApply(shortcut)}
            />
          );
        })}
      </Row>
      <Row gap="md">
        {(['from', 'to'] as const).map(edge => (
          <DateField
            key={edge}
            label={t(`explorer:dates.${edge}`)}
            placeholder={t(`explorer:dates.placeholder.${edge}`)}
            problem={mistake?.edge === edge ? t(`explorer:dates.problem.${mistake.problem}`) : undefined}
            value={typed[edge]}
            onChangeText={text => {
              setTyped({ ...typed, [edge]: text });
              setMistake(undefined);
            }}
            onSubmitEditing={submit}
          />
        ))}
      </Row>
      <Text variant="footnote" color="textSecondary">
        {t('explorer:dates.hint')}
      </Text>
      <Button label={t('explorer:dates.apply')} onPress={submit} />
    </>
  );
}
