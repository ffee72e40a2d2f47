import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectShownPlace } from '../../../store/places/placeSelectors';
import { ANY_OUTBREAK } from '../../../utils/tornadoes/tornadoQuery';
import { Segmented } from '../../shared/components/Segmented';
import { useMeasured } from '../../shared/hooks/useMeasured';
import { useWording } from '../../shared/hooks/useWording';
import { spacing, themedStyles } from '../../shared/theme/theme';
import { centredOn, type ExplorerParams, type ParamsProps } from '../explorerParams';

const MODES = ['near', 'city', 'outbreaks'] as const;

/** At the standard text size. */
const WIDTH_FOR_FULL_LABELS = 355;

type Mode = (typeof MODES)[number];

function modeOf({ outbreak, lat }: ExplorerParams): Mode {
  if (outbreak !== undefined) return 'outbreaks';
  return lat === undefined ? 'near' : 'city';
}

export const ModeSwitch = memo(function ModeSwitch({
  params,
  onChange,
  onSearchCity,
}: ParamsProps & { onSearchCity: () => void }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const hasPlace = useAppSelector(state => selectShownPlace(state) !== null);
  const { fontScale } = useWindowDimensions();
  const [width, measureWidth] = useMeasured('width', Infinity);
  const labels = width < WIDTH_FOR_FULL_LABELS * fontScale ? 'shortMode' : 'mode';
  const enter: Record<Mode, () => void> = {
    near: () => {
      onChange(centredOn({}, params));
      if (!hasPlace) navigation.navigate('Search');
    },
    city: onSearchCity,
    outbreaks: () => onChange({ outbreak: ANY_OUTBREAK }),
  };
  return (
    <View onLayout={measureWidth}>
      <Segmented
        options={MODES}
        value={modeOf(params)}
        labelOf={mode => t(`explorer:${labels}.${mode}`)}
        onChange={mode => enter[mode]()}
        style={useStyles().floating}
      />
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  floating: { marginHorizontal: spacing.gutter, borderWidth: 1, borderColor: colors.divider },
}));
