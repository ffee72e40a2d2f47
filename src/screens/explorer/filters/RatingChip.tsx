import type { ReactNode } from 'react';
import { RATING_LEVELS, type RatingLevel } from '../../../utils/tornadoes/rating';
import { Button } from '../../shared/components/Button';
import { Chip } from '../../shared/components/Chip';
import { Row } from '../../shared/components/Row';
import { Text } from '../../shared/components/Text';
import { useWording } from '../../shared/hooks/useWording';
import type { ParamsProps } from '../explorerParams';
import { PickerChip } from './PickerChip';

interface LevelProps {
  title: string;
  value: RatingLevel | undefined;
  onChoose: (level: RatingLevel | undefined) => void;
}

function LevelChoice({ title, value, onChoose }: LevelProps): ReactNode {
  const { t } = useWording();
  return (
    <>
      <Text variant="overline" color="textSecondary">
        {title}
      </Text>
      <Row wrap>
        {[undefined, ...RATING_LEVELS].map(level => {
          const label = level === undefined ? t('explorer:any') : t('explorer:rating.level', { level });
          return (
            <Chip
              key={label}
              label={label}
              spokenLabel={t('explorer:chip', { name: title, value: label })}
              isSelected={level === value}
              onPress={() => onChoose(level)}
            />
          );
        })}
      </Row>
    </>
  );
}

const isReversed = (min = 0, max = 5): boolean => min > max;

/** Moving one end past the other takes the other along. */
export function RatingChip({ params: { min, max }, onChange }: ParamsProps): ReactNode {
  const { t } = useWording();
  const ends = { min: min ?? 0, max: max ?? 5 };
  const label =
    ends.min === ends.max
      ? t('explorer:rating.level', { level: ends.min })
      : t('explorer:rating.range', ends);
  return (
    <PickerChip name={t('explorer:rating.title')} value={(min ?? max) === undefined ? null : label}>
      {close => (
        <>
          <LevelChoice
            title={t('explorer:rating.min')}
            value={min}
            onChoose={level => onChange({ min: level, max: isReversed(level, max) ? level : max })}
          />
          <LevelChoice
            title={t('explorer:rating.max')}
            value={max}
            onChoose={level => onChange({ max: level, min: isReversed(min, level) ? level : min })}
          />
          <Text variant="footnote" color="textSecondary">
            {t('explorer:rating.hint')}
          </Text>
          <Button label={t('explorer:rating.done')} onPress={close} />
        </>
      )}
    </PickerChip>
  );
}
