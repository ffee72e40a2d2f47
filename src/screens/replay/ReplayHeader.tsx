import type { PropsWithChildren, ReactNode } from 'react';
import type { Rating } from '../../utils/tornadoes/rating';
import { BackButton } from '../shared/components/BackButton';
import { Fill } from '../shared/components/Fill';
import { RatingBadge } from '../shared/components/RatingBadge';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';

interface Props {
  title: string;
  rating: Rating;
  date: string;
}

export function ReplayHeader({ title, rating, date, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <Row gap="md">
      <BackButton />
      <Fill>
        <Text variant="headline" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Row gap="xs">
          <RatingBadge rating={rating} scale="small" />
          <Fill>
            <Text variant="footnote" maxFontSizeMultiplier={1.3}>
              {date}
            </Text>
          </Fill>
        </Row>
      </Fill>
      {children}
    </Row>
  );
}
