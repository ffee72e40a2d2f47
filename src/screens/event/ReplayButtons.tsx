import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../shared/components/Button';
import { Row } from '../shared/components/Row';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import type { StackRoutes } from '../navigation/routes';

/** `link` is Event Detail's own, so that a point in it is shown in the replay too. */
export function ReplayButtons({ link }: { link: StackRoutes['Event'] }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Row style={styles.row}>
      <Button
        icon="play"
        label={t('event:replay')}
        onPress={() => navigation.navigate('Replay', { ...link, mode: '2d' })}
        style={styles.button}
      />
      <Button
        look="secondary"
        icon="weather-tornado"
        label={t('event:flyover')}
        onPress={() => navigation.navigate('Replay', { ...link, mode: '3d' })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  button: { flex: 1 },
});
