import type { Condition } from '../../../utils/weather/weatherSnapshot';

export type CloudShape = 'puffs' | 'deck' | 'streaks' | 'mist';
export type Fall = 'rain' | 'downpour' | 'snow' | 'pellets';

/** White text lies on these, so none may be lighter than a contrast of 4.5 allows. */
export type CloudColors = [lit: string, shade: string];

interface SkyScene {
  /** How much of the sun or the moon shows, from 0 to 1. Stars come out at 1. */
  orbOpacity: number;
  clouds?: { shape: CloudShape; day: CloudColors; night: CloudColors };
  falls?: Fall[];
  hasLightning?: boolean;
}

export const SKY_SCENES: Record<Condition, SkyScene> = {
  clear: { orbOpacity: 1 },
  partlyCloudy: {
    orbOpacity: 1,
    clouds: { shape: 'puffs', day: ['#5078AC', '#3B6296'], night: ['#35446B', '#1F2C4E'] },
  },
  cloudy: {
    orbOpacity: 0,
    clouds: { shape: 'deck', day: ['#68778A', '#344153'], night: ['#364354', '#10161F'] },
  },
  wind: {
    orbOpacity: 1,
    clouds: { shape: 'streaks', day: ['#4C7BA2', '#437399'], night: ['#3A556C', '#22394D'] },
  },
  rain: {
    orbOpacity: 0,
    clouds: { shape: 'deck', day: ['#5A7188', '#223244'], night: ['#2B3D52', '#0A111A'] },
    falls: ['rain'],
  },
  thunderstorm: {
    orbOpacity: 0,
    clouds: { shape: 'deck', day: ['#5A7085', '#141D29'], night: ['#324358', '#070B11'] },
    falls: ['rain'],
    hasLightning: true,
  },
  violentStorm: {
    orbOpacity: 0,
    clouds: { shape: 'deck', day: ['#4C6B66', '#090F13'], night: ['#284044', '#030507'] },
    falls: ['downpour', 'pellets'],
    hasLightning: true,
  },
  snow: {
    orbOpacity: 0,
    clouds: { shape: 'deck', day: ['#627794', '#405673'], night: ['#3B4A66', '#131B2D'] },
    falls: ['snow'],
  },
  ice: {
    orbOpacity: 0,
    clouds: { shape: 'deck', day: ['#5B788F', '#2B4256'], night: ['#30485F', '#0B141E'] },
    falls: ['rain', 'pellets'],
  },
  fog: {
    orbOpacity: 0.35,
    clouds: { shape: 'mist', day: ['#6C7781', '#5F6B76'], night: ['#4A545F', '#333C47'] },
  },
};

/** The wide glow around the sun and the moon, which reaches under text. */
export const GLOW_COLORS = { day: '#3F79B8', night: '#22335F' };

/** The ground while the weather is unknown: slate, which promises neither a clear sky nor a storm. */
export const UNKNOWN_SKY = ['#2B4059', '#1E2E42', '#141E2B'];

export const BRIGHT_CLOUD_COLORS: Record<'day' | 'night', CloudColors> = {
  day: ['#E2ECF8', '#A9C0DF'],
  night: ['#6C7CA3', '#43527A'],
};
