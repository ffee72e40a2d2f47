import type { ReactNode } from 'react';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { RatingBadge } from '../shared/components/RatingBadge';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { floatingPlate } from '../shared/theme/plates';
import { radius, readableColumn, spacing, themedStyles } from '../shared/theme/theme';
import { bandRating } from './eventWords';

function captionOf({ footprintGeo, shapeSource }: TornadoEvent): 'unofficial' | 'outline' | 'surveyed' {
  if (shapeSource === 'unofficialSurvey') return 'unofficial';
  return footprintGeo?.length === 1 ? 'outline' : 'surveyed';
}

export function FootprintLegend({ event }: { event: TornadoEvent }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  if (event.footprintGeo === null) return null;
  return (
    <Row spread testID="footprint-legend" style={styles.legend}>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {t(`event:legend.${captionOf(event)}`)}
      </Text>
      <Row style={styles.badges}>
        {event.footprintGeo.map(({ level }) => (
          <RatingBadge key={level} rating={bandRating(event, level)} scale="small" />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  legend: {
    ...readableColumn,
    gap: spacing.xs,
    minHeight: 36,
    marginBottom: spacing.md,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.sm,
    borderRadius: radius.control,
    ...floatingPlate(colors),
  },
  caption: { flexShrink: 1 },
  badges: { gap: 2 },
}));
