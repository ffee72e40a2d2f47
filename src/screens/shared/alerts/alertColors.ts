import { SEVERITIES, type Alert, type Severity } from '../../../utils/alerts/alert';
import type { Scheme } from '../theme/theme';
import tokens from '../theme/tokens.json';

export interface AlertColors {
  fill: string;
  /** For text on `fill`. */
  ink: string;
  /** A translucent ground for a tag or a bar on `fill`. */
  inset: string;
  /** For text on a card. */
  text: string;
}

const SEVERITY_BY_EVENT = new Map(Object.entries(tokens.alertColorByEvent));

export function severityColors(severity: Severity, scheme: Scheme): AlertColors {
  const { fill, onFill, textOnDark, textOnLight } = tokens.alertSeverity[severity];
  return {
    fill,
    ink: onFill,
    inset: onFill === '#FFFFFF' ? 'rgba(0,0,0,0.28)' : 'rgba(255,255,255,0.4)',
    text: scheme === 'dark' ? textOnDark : textOnLight,
  };
}

/** A tornado watch and a tornado warning have colours of their own, so that one never looks like the other. */
export function alertColors(
  { event, severity }: Pick<Alert, 'event' | 'severity'>,
  scheme: Scheme,
): AlertColors {
  return severityColors(SEVERITIES.find(name => name === SEVERITY_BY_EVENT.get(event)) ?? severity, scheme);
}
