import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { City } from '../../../utils/places/place';
import { Button } from '../components/Button';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { useWording } from '../hooks/useWording';
import { useServices } from '../services';
import { readableColumn, spacing } from '../theme/theme';
import { PlaceSearchField } from './PlaceSearchField';

interface Props extends PropsWithChildren {
  query: string;
  onType: (query: string) => void;
  /** The keyboard's search key chooses the best match. */
  onChoose: (city: City) => void;
  onCancel: () => void;
}

/** A search field over a column that scrolls clear of the keyboard. */
export function CitySearchPage({ query, onType, onChoose, onCancel, children }: Props): ReactNode {
  const { t } = useWording();
  const { KeyboardAvoider, cities } = useServices();
  // The suggestions on screen may still be those of the last keystroke but one.
  const chooseBestMatch = (): void => void cities.search(query).then(([best]) => best && onChoose(best));

  return (
    <Screen>
      <KeyboardAvoider style={styles.fill}>
        <Row gap="md" style={styles.header}>
          <PlaceSearchField query={query} onChange={onType} onSubmit={chooseBestMatch} />
          <Button look="text" label={t('common:cancel')} onPress={onCancel} />
        </Row>
        <ScrollColumn>{children}</ScrollColumn>
      </KeyboardAvoider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...readableColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
