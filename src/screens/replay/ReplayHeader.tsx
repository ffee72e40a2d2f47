import type { PropsWithChildren, ReactNode } from 'react';
import type { Rating } from '../../utils/tornadoes/rating';
import { BackButton } from '../shared/components/BackButton';
import { Fill } from '../shared/components/Fill';
import { RatingBadge } from '../shared/components/RatingBadge';
import { Row } from '../shared/components/Row';
import { CompactText } from './CompactText';

interface Props {
  title: string;
  rating: Rating;
  date: string;
}

export function ReplayHeader({ title, rating, date, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <Row>
      <BackButton />
      <Fill>
        <CompactText variant="headline" role="heading" numberOfLines={2} color="text">
          {title}
        </CompactText>
        <Row gap="xs">
          <RatingBadge rating={rating} scale="small" />
          <Fill>
            <CompactText variant="footnote" color="text">
              {date}
            </CompactText>
          </Fill>
        </Row>
      </Fill>
      {children}
    </Row>
  );
}
