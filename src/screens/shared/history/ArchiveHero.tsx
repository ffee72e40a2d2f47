import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { FIRST_YEAR, isNotableOnly } from '../../../utils/tornadoes/recordCoverage';
import { CONTINENT_MIN_LEVEL, CONTINENT_SIZE, type ArchiveSketches } from '../../../utils/tornadoes/sketch';
import { tornadoCount } from '../../../utils/tornadoes/tornadoWording';
import { Text } from '../components/Text';
import { useLoaded } from '../hooks/useLoaded';
import { useWording } from '../hooks/useWording';
import { useServices } from '../services';
import { tokens, useTheme } from '../theme/theme';

const { width, height } = CONTINENT_SIZE;
/** The land fades out toward the north over this much of the picture, instead of being cut off. */
const FADE_HEIGHT = height / 5;

function Continent({ land, borders, tracks }: ArchiveSketches['continent']): ReactNode {
  const { colors, scheme } = useTheme();
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Defs>
        {(['water', 'state'] as const).map(part => (
          <LinearGradient
            key={part}
            id={id + part}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={FADE_HEIGHT}
          >
            <Stop offset={0} stopColor={tokens.map[scheme][part]} stopOpacity={0} />
            <Stop offset={1} stopColor={tokens.map[scheme][part]} stopOpacity={0.8} />
          </LinearGradient>
        ))}
      </Defs>
      <Path d={land} fill={`url(#${id}water)`} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={land + borders} stroke={`url(#${id}state)`} strokeWidth={1.2} />
        {tracks.map(({ level, d }) => (
          <Path
            key={level}
            d={d}
            stroke={level === 5 ? colors.text : colors.accent}
            strokeWidth={level === CONTINENT_MIN_LEVEL ? 1.6 : 2.2}
            strokeOpacity={level === CONTINENT_MIN_LEVEL ? 0.5 : 0.95}
          />
        ))}
      </G>
    </Svg>
  );
}

/** The continent with its strong tornadoes. It holds its place while it loads. */
export function ArchiveHero(): ReactNode {
  const wording = useWording();
  const { archive } = useServices();
  const continent = useLoaded(archive.sketches)?.continent;
  const manifest = useLoaded(archive.manifest);
  return (
    <View style={styles.picture}>
      {continent && manifest && (
        <>
          <Continent {...continent} />
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {wording.t(isNotableOnly(manifest) ? 'story:heroNotable' : 'story:hero', {
              tornadoes: tornadoCount(wording, continent.trackCount),
              level: CONTINENT_MIN_LEVEL,
              year: FIRST_YEAR,
            })}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: width / height },
  caption: { position: 'absolute', left: 0, bottom: 0 },
});
