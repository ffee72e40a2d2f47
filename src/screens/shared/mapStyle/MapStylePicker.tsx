import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MAP_STYLES, selectSettings, settingsChanged } from '../../../store/settingsSlice';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWording } from '../hooks/useWording';
import { radius, spacing, themedStyles } from '../theme/theme';
import { MapSwatch } from './MapSwatch';

export function MapStylePicker(): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectSettings).mapStyle;
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('map:style.title')}>
      {MAP_STYLES.map(mapStyle => (
        <Touchable
          key={mapStyle}
          role="radio"
          aria-checked={mapStyle === chosen}
          onPress={() => dispatch(settingsChanged({ mapStyle }))}
          style={styles.option}
        >
          <View style={[styles.ring, mapStyle === chosen && styles.chosen]}>
            <View style={styles.swatch}>
              <MapSwatch mapStyle={mapStyle} />
            </View>
          </View>
          <Text variant="caption" color={mapStyle === chosen ? 'accent' : 'textSecondary'}>
            {t(`map:style.${mapStyle}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  ring: {
    alignSelf: 'stretch',
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.banner,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
  swatch: { height: 56, borderRadius: radius.banner - 4, overflow: 'hidden' },
}));
