import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { joinFacts } from '../../utils/i18n/wording';
import { recordNotes } from '../../utils/tornadoes/recordCoverage';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { deathCount, distanceAway, pathLength, tornadoTitle } from '../../utils/tornadoes/tornadoWording';
import { Fill } from '../shared/components/Fill';
import { Icon } from '../shared/components/Icon';
import { RatingBadge } from '../shared/components/RatingBadge';
import { Text } from '../shared/components/Text';
import { Touchable } from '../shared/components/Touchable';
import { useWording } from '../shared/hooks/useWording';
import { radius, size, spacing, themedStyles } from '../shared/theme/theme';

interface Props {
  tornado: TornadoRecord;
  /** From the centre of the search, where that is why the row is here. */
  distanceKm?: number;
  isPicked?: boolean;
}

export function TornadoRow({ tornado, distanceKm, isPicked = false }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, fatalities, lengthKm } = tornado;
  const length = lengthKm === null ? null : pathLength(wording, lengthKm);
  const notes = joinFacts(
    distanceKm !== undefined && distanceAway(wording, distanceKm),
    ...recordNotes(t, tornado),
  );
  return (
    <Touchable
      testID="event-row"
      onPress={() => navigation.navigate('Event', { id })}
      style={[styles.row, isPicked && styles.picked]}
    >
      <RatingBadge rating={tornado.rating} />
      <Fill style={styles.words}>
        <Text variant="bodyStrong">{format.date(tornado.startTimeMs, tornado.timeZone)}</Text>
        <Text variant="footnote" color="textSecondary">
          {joinFacts(
            tornadoTitle(t, tornado),
            fatalities !== null && fatalities > 0 && deathCount(wording, fatalities),
          )}
        </Text>
        {notes !== '' && (
          <Text variant="caption" color="textTertiary">
            {notes}
          </Text>
        )}
      </Fill>
      {length && (
        <Text>
          {length.value}{' '}
          <Text variant="footnote" color="textSecondary">
            {distanceKm === undefined ? length.unit : t('explorer:path', { unit: length.unit })}
          </Text>
        </Text>
      )}
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.row,
    paddingVertical: spacing.sm,
    marginHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  picked: {
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderColor: 'transparent',
    backgroundColor: colors.accentContainer,
  },
  words: { marginLeft: spacing.sm },
}));
