import { useNavigation } from '@react-navigation/native';
import { Fragment, useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinFacts } from '../../utils/i18n/wording';
import { placeLabel } from '../../utils/places/place';
import type { HistoricWarning } from '../../utils/replay/historicWarning';
import type { Passage } from '../../utils/replay/passage';
import { progressAt } from '../../utils/replay/span';
import { leadTime } from '../../utils/replay/warnings/leadTime';
import { townBounds, townsAlong } from '../../utils/replay/warnings/townsAlong';
import { distanceAway } from '../../utils/tornadoes/tornadoWording';
import { Divider } from '../shared/components/Divider';
import { Icon } from '../shared/components/Icon';
import { ListRow } from '../shared/components/ListRow';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useLoaded } from '../shared/hooks/useLoaded';
import { useWording } from '../shared/hooks/useWording';
import { useServices } from '../shared/services';
import { leadText } from './eventWords';
import { Section } from './Section';

interface Props {
  eventId: string;
  passage: Passage;
  warnings: HistoricWarning[];
}

export function TownList({ eventId, passage, warnings }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  const { cities } = useServices();
  const towns = useLoaded(
    useCallback(async () => townsAlong(passage, await cities.within(townBounds(passage))), [cities, passage]),
  );
  if (!towns?.length) return null;

  return (
    <Section title={t('event:lead.towns')}>
      <Text variant="footnote" color="textSecondary">
        {t('event:lead.estimates')}
      </Text>
      <View>
        {towns.map(({ town, point, timeMs, distanceKm }) => {
          const lead = leadTime(warnings, { point, timeMs }, passage.startMs);
          return (
            <Fragment key={`${town.name} ${town.lat} ${town.lon}`}>
              <Divider />
              <ListRow
                testID="town-row"
                title={placeLabel(town)}
                detail={joinFacts(format.zonedTime(timeMs, town.timeZone), distanceAway(wording, distanceKm))}
                onPress={() =>
                  navigation.navigate('Replay', { id: eventId, mode: '2d', t: progressAt(passage, timeMs) })
                }
              >
                <Row gap="xs">
                  <Text variant="label">{leadText(t, lead, 'town')}</Text>
                  <Icon name="chevron-right" size={20} />
                </Row>
              </ListRow>
            </Fragment>
          );
        })}
      </View>
    </Section>
  );
}
