import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../shared/components/Button';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { useCurrentLocation } from '../shared/places/useCurrentLocation';
import { spacing } from '../shared/theme/theme';

export function PlacePrompt(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { isLocating, problem, choose } = useCurrentLocation();
  const isDenied = problem === 'denied';
  return (
    <View style={styles.prompt}>
      <Text variant="largeTitle" role="heading">
        {t('home:firstRun.title')}
      </Text>
      <Text color="textSecondary">{t('home:firstRun.detail')}</Text>
      <Row wrap style={styles.actions}>
        <Button
          icon="navigation-variant"
          label={t(isDenied ? 'search:location.denied' : 'home:firstRun.useLocation')}
          isBusy={isLocating}
          onPress={choose}
          style={styles.action}
        />
        <Button
          look="secondary"
          icon="magnify"
          label={t('home:firstRun.search')}
          onPress={() => navigation.navigate('Search')}
          style={styles.action}
        />
      </Row>
      {problem && !isDenied && (
        <Text role="alert" variant="footnote">
          {t(`search:location.${problem}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs, marginVertical: spacing.xs },
  actions: { marginTop: spacing.md },
  action: { flexGrow: 1 },
});
