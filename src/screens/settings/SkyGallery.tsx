import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CONDITIONS, type Condition } from '../../utils/weather/weatherSnapshot';
import { Card } from '../shared/components/Card';
import { Text } from '../shared/components/Text';
import { Touchable } from '../shared/components/Touchable';
import { useWording } from '../shared/hooks/useWording';
import { Orb } from '../shared/sky/Orb';
import { SkyPicture } from '../shared/sky/SkyPicture';
import { radius, spacing } from '../shared/theme/theme';
import { DayNightRow } from './DayNightRow';
import { SkyPreview } from './SkyPreview';

export function SkyGallery(): ReactNode {
  const { t } = useWording();
  const [isNight, setIsNight] = useState(false);
  const [previewed, setPreviewed] = useState<Condition | null>(null);
  return (
    <Card style={styles.card}>
      <DayNightRow title={t('settings:sky.title')} isNight={isNight} onChange={setIsNight} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {CONDITIONS.map(condition => {
          const name = t(`weather:condition.${condition}`);
          return (
            <Touchable
              key={condition}
              aria-label={t('settings:sky.preview', { condition: name })}
              onPress={() => setPreviewed(condition)}
              style={styles.tile}
            >
              <View style={styles.window}>
                <View style={styles.crop}>
                  <SkyPicture condition={condition} isNight={isNight} />
                </View>
                <View style={styles.orb}>
                  <Orb condition={condition} isNight={isNight} />
                </View>
              </View>
              <Text variant="caption" color="textSecondary">
                {name}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      {previewed && (
        <SkyPreview
          sky={{ condition: previewed, isNight }}
          onShow={setPreviewed}
          onChangeNight={setIsNight}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
  strip: { marginHorizontal: -spacing.cardPadding },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.cardPadding },
  tile: { alignItems: 'center', gap: spacing.sm },
  window: { width: 84, height: 96, borderRadius: radius.control, overflow: 'hidden' },
  // The top right of the sky, where the glow and the lightning are.
  crop: { position: 'absolute', right: 0, width: '170%', height: '300%' },
  orb: { width: 36, height: 36, margin: 'auto' },
});
