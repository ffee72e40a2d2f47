/** A picture laid over the map, drawn in a 44-unit square about its centre. Presses go through it. */
export function overlayIcon(className: string, shapes: string, sizePx: number): HTMLElement {
  const innerHTML = `<svg viewBox="-22 -22 44 44">${shapes}</svg>`;
  const element = Object.assign(document.createElement('div'), { className, innerHTML, ariaHidden: 'true' });
  element.style.cssText = `position: absolute; width: ${sizePx}px; height: ${sizePx}px; pointer-events: none`;
  return element;
}
