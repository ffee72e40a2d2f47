import { tokens } from '../theme/theme';

export const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: tokens.motionMs.skyCrossfade,
};
