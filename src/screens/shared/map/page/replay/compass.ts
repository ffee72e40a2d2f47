import type { Stage } from '../stage';
import type { ReplayPart } from './moment';
import { overlayIcon } from './overlayIcon';

const SIZE_PX = 36;
const NORTH_ARROW =
  '<circle r="22" fill="#141C26" opacity="0.8"/><path d="M0 -11L8 9L0 5L-8 9Z" fill="#F2F6FA"/>';

/** Points north while the flyover turns the map. */
export function addCompass({ map }: Stage): ReplayPart {
  const { style } = document.body.appendChild(overlayIcon('compass', NORTH_ARROW, SIZE_PX));
  style.inset = 'auto 16px calc(var(--covered-bottom) + 8px) auto';
  return ({ flyover }) => {
    style.display = flyover ? 'block' : 'none';
    style.transform = `rotate(${-map.getBearing()}deg)`;
  };
}
