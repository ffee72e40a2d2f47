import { ScaleControl } from 'maplibre-gl';
import tokens from '../../theme/tokens.json';
import type { Stage } from './stage';

/** The scale bar and the fade behind the status bar, both of which page.css lays out. */
export function addChrome({ map, watch }: Stage): void {
  const scale = new ScaleControl({ maxWidth: 64 });
  map.addControl(scale, 'bottom-left');
  watch(['look', 'covered', 'hasTerrain'], ({ look, covered, hasTerrain }) => {
    scale.setUnit(look.isMetric ? 'metric' : 'imperial');
    const { background, textSecondary } = tokens.color[look.screenScheme];
    const variables = {
      '--ink': textSecondary,
      '--plate': `${background}E0`,
      '--covered-top': `${covered.top}px`,
      '--covered-bottom': `${covered.bottom}px`,
      // A tilted view has no one scale.
      '--scale-display': hasTerrain ? 'none' : 'block',
    };
    for (const [name, value] of Object.entries(variables)) document.body.style.setProperty(name, value);
  });
}
