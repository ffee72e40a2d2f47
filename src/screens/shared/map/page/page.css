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
  background: linear-gradient(var(--plate) 60%, transparent);
  pointer-events: none;
}

canvas {
  position: absolute;
  outline-offset: -2px;
  touch-action: none;
  cursor: grab;
}

.maplibregl-ctrl-bottom-left {
  display: var(--scale-display);
  position: absolute;
  bottom: calc(var(--covered-bottom) + 22px);
  left: 12px;
  padding: 6px 48px 6px 4px;
  border-radius: 8px;
  background: var(--plate);
  pointer-events: none;
}

.maplibregl-ctrl-scale {
  height: 3px;
  border: 1px solid;
  border-top: 0;
  color: var(--ink);
  font: 10px/4px Inter-Medium;
  text-indent: calc(100% + 6px);
}
