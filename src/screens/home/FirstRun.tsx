import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ANY_OUTBREAK } from '../../utils/tornadoes/tornadoQuery';
import { Button } from '../shared/components/Button';
import { Row } from '../shared/components/Row';
import { SafetyNotice } from '../shared/components/SafetyNotice';
import { Screen } from '../shared/components/Screen';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { SectionLabel } from '../shared/components/SectionLabel';
import { Text } from '../shared/components/Text';
import { ArchiveHero } from '../shared/history/ArchiveHero';
import { FamousOutbreaks } from '../shared/history/FamousOutbreaks';
import { useWording } from '../shared/hooks/useWording';
import { Gradient } from '../shared/sky/Gradient';
import { size, spacing, useTheme } from '../shared/theme/theme';
import { AppMark } from './AppMark';
import { PlacePrompt } from './PlacePrompt';

export function FirstRun(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Screen backdrop={<Gradient colors={[colors.background, colors.glow, colors.background]} />}>
      <ScrollColumn>
        <Row style={styles.brand}>
          <AppMark size={32} />
          <Text variant="headline">{t('common:appName')}</Text>
        </Row>
        <ArchiveHero />
        <PlacePrompt />
        <SafetyNotice />
        <SectionLabel title={t('home:firstRun.outbreaks')}>
          <Button
            look="text"
            label={t('home:firstRun.allOutbreaks')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Explorer', params: { outbreak: ANY_OUTBREAK } })
            }
          />
        </SectionLabel>
        <FamousOutbreaks limit={3} />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { minHeight: size.touchTarget, marginTop: spacing.sm } });
