html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #dce3ec;
  color: #0e1822;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: #0b1118;
}
.phone * {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}
.scenario-label {
  position: absolute;
  top: 2px;
  left: 50%;
  translate: -50%;
  width: max-content;
  height: 24px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: #000;
  color: #fff;
  font:
    11px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
/* The caveat about tags shows only beside past warnings. */
.phone:not(:has([data-testid='warning-band'], [data-testid='warning-summary'])) .tag-caveat {
  display: none;
}
#dev-panel {
  box-sizing: border-box;
  width: 300px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: #fff;
  color: inherit;
  box-shadow: 0 8px 32px #0e182226;
}
#dev-panel fieldset {
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}
#dev-panel legend,
#dev-panel b {
  padding: 0;
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}
#dev-panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 30px;
}
#dev-panel input {
  margin: 0;
  font: inherit;
  accent-color: #09706a;
}
#dev-panel input[type='text'] {
  width: 130px;
}
#dev-panel span,
#dev-panel p {
  margin-bottom: 0;
  color: #435365;
  font-size: 12px;
}
#dev-panel a {
  display: block;
  margin-bottom: 12px;
  color: #09706a;
}
#dev-panel button {
  padding: 8px 16px;
  border: 0;
  border-radius: 10px;
  background: #e7ecf2;
  font: inherit;
  cursor: pointer;
}
.toast {
  position: fixed;
  top: 40px;
  left: 50%;
  translate: -50%;
  width: min(320px, 80vw);
  padding: 12px 16px;
  border-radius: 14px;
  background: #000;
  color: #fff;
  overflow-wrap: anywhere;
  pointer-events: none;
}

/* Wide enough for a phone-sized frame with the panel beside it. A tablet gets the whole window. */
@media (min-width: 900px) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 36px;
    box-shadow:
      0 0 0 8px #05090e,
      0 24px 60px #0e182255;
  }
  #dev-panel:not(:popover-open) {
    display: block;
    position: static;
    margin: 0;
  }
}
