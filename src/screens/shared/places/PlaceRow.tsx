import type { ReactNode } from 'react';
import type { Locality } from '../../../utils/places/place';
import { regionName } from '../../../utils/places/regions';
import { Fill } from '../components/Fill';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import { SavePlaceButton } from './SavePlaceButton';

interface Props {
  locality: Locality;
  icon: IconName;
  onPress: () => void;
  testID: string;
}

export function PlaceRow({ locality, ...row }: Props): ReactNode {
  const { t } = useWording();
  const title = (
    <Text color="textSecondary">
      <Text variant="bodyStrong">{locality.name}</Text>, {regionName(locality.region)}
    </Text>
  );
  return (
    <Row gap="xs">
      <Fill>
        <ListRow title={title} {...row}>
          <Text variant="footnote" color="textTertiary">
            {t(`common:country.${locality.country}`)}
          </Text>
        </ListRow>
      </Fill>
      <SavePlaceButton locality={locality} />
    </Row>
  );
}
