@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

body::after {
  content: '';
  position: absolute;
  inset: 0 0 auto;
  height: min(var(--covered-top), 136px);
  background: linear-gradient(var(--fade) 60%, transparent);
  opacity: 0.88;
  pointer-events: none;
}

canvas {
  position: absolute;
  outline-offset: -2px;
  touch-action: none;
  cursor: grab;
}

.maplibregl-ctrl-scale {
  display: var(--scale-display);
  position: absolute;
  bottom: calc(var(--covered-bottom) + 28px);
  left: 16px;
  height: 4px;
  border: 1px solid var(--label);
  border-top: 0;
  color: var(--label);
  font: 11px/4px Inter-Medium;
  text-indent: calc(100% + 6px);
  text-shadow: 0 0 3px var(--halo);
  pointer-events: none;
}
