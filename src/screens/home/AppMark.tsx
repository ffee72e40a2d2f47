import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { tokens } from '../shared/theme/theme';

// The two shapes of assets/icon.svg.
const TRAIL =
  'M636 712C420 714 168 756 168 852C168 916 236 976 336 1024H730C540 966 396 908 396 840C396 784 510 756 638 746C659 744 658 712 636 712Z';
const FUNNEL = [
  'M204 196C400 160 640 150 836 172C856 174 861 194 846 206C822 225 800 245 781 266C620 304 430 306 286 280C258 260 228 244 198 230C182 222 186 199 204 196Z',
  'M338 324C470 340 620 334 744 311C720 345 701 382 688 418C600 444 510 448 431 440C406 398 374 358 338 324Z',
  'M452 478C526 482 604 476 675 458C648 556 668 640 654 730C651 749 625 749 621 730C602 640 510 590 452 478Z',
].join('');

export function AppMark({ size }: { size: number }): ReactNode {
  const { glow, accent, text } = tokens.color.dark;
  return (
    <View aria-hidden style={{ borderRadius: size / 4, overflow: 'hidden', backgroundColor: glow }}>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Path d={TRAIL} fill={accent} />
        <Path d={FUNNEL} fill={text} />
      </Svg>
    </View>
  );
}
