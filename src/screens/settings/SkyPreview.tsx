import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONDITIONS, type Condition } from '../../utils/weather/weatherSnapshot';
import { Card } from '../shared/components/Card';
import { Fill } from '../shared/components/Fill';
import { IconButton } from '../shared/components/IconButton';
import { Overlay } from '../shared/components/Overlay';
import { Row } from '../shared/components/Row';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { Orb } from '../shared/sky/Orb';
import type { SkyLook } from '../shared/sky/skyGradient';
import { SkyScreen } from '../shared/sky/SkyScreen';
import { spacing } from '../shared/theme/theme';
import { DayNightRow } from './DayNightRow';

interface Props {
  sky: SkyLook;
  /** Null closes the preview. */
  onShow: (condition: Condition | null) => void;
  onChangeNight: (isNight: boolean) => void;
}

export function SkyPreview({ sky, onShow, onChangeNight }: Props): ReactNode {
  const { t } = useWording();
  const name = t(`weather:condition.${sky.condition}`);
  const close = (): void => onShow(null);
  const step = (by: number): void =>
    onShow(CONDITIONS.at((CONDITIONS.indexOf(sky.condition) + by) % CONDITIONS.length) ?? null);
  return (
    <Overlay title={t('settings:sky.preview', { condition: name })} onClose={close}>
      <SkyScreen sky={sky}>
        <ScrollColumn>
          <IconButton icon="close" label={t('common:close')} onPress={close} style={styles.close} />
          <View style={styles.orb}>
            <Orb {...sky} />
          </View>
          <Fill />
          <Card look="sky">
            <DayNightRow title={name} isNight={sky.isNight} onChange={onChangeNight} />
            <Row>
              <IconButton icon="chevron-left" label={t('settings:sky.previous')} onPress={() => step(-1)} />
              <Text variant="footnote" color="textSecondary" style={styles.note}>
                {t('settings:sky.previewNote')}
              </Text>
              <IconButton icon="chevron-right" label={t('settings:sky.next')} onPress={() => step(1)} />
            </Row>
          </Card>
        </ScrollColumn>
      </SkyScreen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-start', marginTop: spacing.sm },
  orb: { width: 96, height: 96, alignSelf: 'flex-end', marginRight: spacing.xl },
  note: { flex: 1, textAlign: 'center' },
});
