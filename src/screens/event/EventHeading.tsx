import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { recordNotes } from '../../utils/tornadoes/recordCoverage';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { tornadoTitle } from '../../utils/tornadoes/tornadoWording';
import { Fill } from '../shared/components/Fill';
import { RatingBadge } from '../shared/components/RatingBadge';
import { Row } from '../shared/components/Row';
import { Tag } from '../shared/components/Tag';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { dateAndTime } from './eventWords';

export function EventHeading({ event }: { event: TornadoRecord }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const notes = [...recordNotes(t, event), ...(event.isRatingEstimated ? [t('event:ratingEstimated')] : [])];
  return (
    <View style={styles.heading}>
      <Row gap="md">
        <RatingBadge rating={event.rating} scale="large" />
        <Fill>
          <Text variant="title" role="heading">
            {tornadoTitle(t, event)}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {dateAndTime(wording, event)}
          </Text>
        </Fill>
      </Row>
      {notes.length > 0 && (
        <Row wrap>
          {notes.map(note => (
            <Tag key={note} label={note} fill="surfaceRaised" ink="textSecondary" />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
