import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dayAndTime } from '../../utils/i18n/dayAndTime';
import type { Place } from '../../utils/places/place';
import type { PotentialScore } from '../../utils/potential/potentialScore';
import { ListCard } from '../shared/components/ListCard';
import { Notice } from '../shared/components/Notice';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { FloorNotice } from './FloorNotice';
import { HourChart } from './HourChart';
import { IngredientRow } from './IngredientRow';
import { ScoreHeadline } from './ScoreHeadline';

interface Props {
  potential: PotentialScore;
  place: Place;
  /** Names a source that failed. It goes under the chart, so that the score stays in view. */
  notice: ReactNode;
}

/** One hour's score and its reasons: the current hour, until a bar is pressed. */
export function ScoreDetails({ potential, place, notice }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { timeZone } = place;
  const [chosenMs, setChosenMs] = useState(potential.startMs);
  const hour = potential.hours.find(candidate => candidate?.startMs === chosenMs) ?? potential;
  return (
    <>
      <ScoreHeadline potential={potential} hour={hour} timeZone={timeZone} />
      {!potential.calibrated && (
        <Notice
          icon="flask-outline"
          title={t('potential:uncalibrated.title')}
          detail={t('potential:uncalibrated.detail')}
        />
      )}
      <HourChart potential={potential} shownMs={hour.startMs} onChoose={setChosenMs} timeZone={timeZone} />
      {hour.floor && <FloorNotice floor={hour.floor} place={place} />}
      {notice}
      {hour.run && (
        <>
          <ListCard>
            {hour.ingredients.map(ingredient => (
              <IngredientRow key={ingredient.key} ingredient={ingredient} />
            ))}
          </ListCard>
          <Text variant="footnote" color="textSecondary" style={styles.credit}>
            {t(`potential:model.${hour.run.model}`, {
              time: dayAndTime(wording, hour.run.runMs, potential.startMs, timeZone),
            })}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ credit: { textAlign: 'center', paddingTop: spacing.xs } });
