import type { ReactNode } from 'react';
import { ANY_OUTBREAK } from '../../../utils/tornadoes/tornadoQuery';
import { Segmented } from '../../shared/components/Segmented';
import { useWording } from '../../shared/hooks/useWording';
import { spacing, themedStyles } from '../../shared/theme/theme';
import { centredOn, type ExplorerParams, type ParamsProps } from '../explorerParams';

const MODES = ['near', 'city', 'outbreaks'] as const;

type Mode = (typeof MODES)[number];

function modeOf({ outbreak, lat }: ExplorerParams): Mode {
  if (outbreak !== undefined) return 'outbreaks';
  return lat === undefined ? 'near' : 'city';
}

export function ModeSwitch({
  params,
  onChange,
  onSearchCity,
}: ParamsProps & { onSearchCity: () => void }): ReactNode {
  const { t } = useWording();
  const enter: Record<Mode, () => void> = {
    near: () => onChange(centredOn({}, params)),
    city: onSearchCity,
    outbreaks: () => onChange({ outbreak: ANY_OUTBREAK }),
  };
  return (
    <Segmented
      options={MODES}
      value={modeOf(params)}
      labelOf={mode => t(`explorer:mode.${mode}`)}
      onChange={mode => enter[mode]()}
      style={useStyles().floating}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  floating: { marginHorizontal: spacing.gutter, borderWidth: 1, borderColor: colors.divider },
}));
