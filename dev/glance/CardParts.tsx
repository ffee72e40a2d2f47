import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../src/screens/shared/components/Icon';
import type { GlanceFrame } from '../../src/utils/glance/glanceCard';

export const BLANK = '—';

type Sized = GlanceFrame & { size: number };

/** A browser has no SF Symbols. */
const ICONS: Partial<Record<string, IconName>> = {
  'sun.max': 'weather-sunny',
  'moon.stars': 'weather-night',
  'cloud.sun': 'weather-partly-cloudy',
  'cloud.moon': 'weather-night-partly-cloudy',
  cloud: 'weather-cloudy',
  wind: 'weather-windy',
  'cloud.rain': 'weather-pouring',
  'cloud.bolt.rain': 'weather-lightning-rainy',
  'cloud.bolt': 'weather-lightning',
  'cloud.snow': 'weather-snowy',
  'cloud.sleet': 'weather-snowy-rainy',
  'cloud.fog': 'weather-fog',
  tornado: 'weather-tornado',
};

export function SfSymbol({ name, size }: { name: string | null; size: number }): ReactNode {
  const icon = ICONS[name ?? ''];
  return icon && <Icon name={icon} size={size} color="textOnSky" />;
}

export function AlertStrip({ alert, alertDetail, alertLevel }: GlanceFrame): ReactNode {
  return (
    alert && (
      <div className={`strip ${alertLevel}`}>
        <strong>{alert}</strong>
        <div>{alertDetail}</div>
      </div>
    )
  );
}

export function TemperatureRow({ temperature, symbol, size }: Sized): ReactNode {
  return (
    <div className="row">
      <span className="figure" style={{ fontSize: size }}>
        {temperature ?? BLANK}
      </span>
      <SfSymbol name={symbol} size={size * 0.7} />
    </div>
  );
}

export function ScoreRow({ score, scoreScale, band, bandLevel, size }: Sized): ReactNode {
  return (
    <div className="row score">
      <span className="figure" style={{ fontSize: size }}>
        {score ?? BLANK}
      </span>
      {band && <small>{scoreScale}</small>}
      {band && <b className={`band ${bandLevel}`}>{band}</b>}
    </div>
  );
}

export function ScoreMeter({ score, bandLevel }: GlanceFrame): ReactNode {
  return (
    <div className={`meter band ${bandLevel}`}>
      {Array.from({ length: 10 }, (_, step) => (
        <i key={step} className={step < Number(score) ? 'lit' : undefined} />
      ))}
    </div>
  );
}
