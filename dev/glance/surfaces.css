/* Sizes are the devices' own, in points. Colors are those of ios/Shared/Palette.swift. */
.surface {
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  max-width: 100%;
  background: linear-gradient(#0b1118, #223a4c);
  box-shadow: 0 10px 28px #0e182240;
  color: #f2f6fa;
  font:
    13px/16px Inter-Medium,
    sans-serif;
  letter-spacing: -0.2px;
  text-decoration: none;
  white-space: nowrap;
}
.surface :is(b, small, .strip div) {
  flex-shrink: 0;
  overflow: hidden;
  text-overflow: ellipsis;
}
.surface strong {
  font-family: Inter-Bold, sans-serif;
  font-weight: normal;
  white-space: normal;
}
.surface small {
  color: #b4c1d0;
  font-size: 11px;
  line-height: 13px;
}
.surface time {
  font:
    76px/1 Inter-SemiBold,
    sans-serif;
  letter-spacing: -3px;
}
.surface .row {
  display: flex;
  align-items: center;
  gap: 6px;
}
.surface .score {
  align-items: baseline;
  gap: 2px;
}
.spacer {
  flex: 1;
}
.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: baseline;
  align-content: center;
}

.figure {
  font-family: Inter-Light, sans-serif;
  line-height: 1.15;
  letter-spacing: -0.03em;
}
.meter {
  display: flex;
  align-self: center;
  gap: 2px;
}
.meter i {
  flex: 1;
  height: 5px;
  border-radius: 3px;
  background: #f2f6fa26;
}
.meter .lit {
  background: currentColor;
}
.score .band {
  margin-left: 4px;
}
.band {
  color: #8fb8de;
}
.band.elevated {
  color: #f7ce4b;
}
.band.high {
  color: #ff8064;
}

.strip {
  margin-bottom: 3px;
  padding: 4px 8px;
  border-radius: 10px;
  background: #344456;
  color: #fff;
}
.strip div {
  font-size: 11px;
  line-height: 13px;
}
.strip + .columns {
  margin-top: 5px;
}
.strip.warning {
  background: #be2323;
}
.strip.watch {
  background: #f7ce4b;
  color: #0b1118;
}

.circular {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: #ffffff26;
  font-size: 10px;
  line-height: 12px;
}
.circular b {
  font-size: 16px;
  line-height: 19px;
}
.rectangular {
  display: grid;
  width: 172px;
  font-size: 15px;
  line-height: 19px;
}
.rectangular small {
  font-size: 10px;
  letter-spacing: -0.45px;
}
.inline {
  justify-content: center;
}

.widget {
  width: 338px;
  height: 158px;
  padding: 12px;
  border-radius: 22px;
}
.widget.square {
  width: 158px;
}
.widget.android {
  height: 176px;
  border-radius: 20px;
}
.lock-screen {
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 338px;
  height: 256px;
  border: 8px solid #05090e;
  border-bottom: 0;
  border-radius: 48px 48px 0 0;
  background: linear-gradient(#111a26, #3a5361);
}
.wrist {
  position: relative;
  width: 214px;
  height: 256px;
  margin-right: 10px;
  padding: 20px 10px;
  border: 11px solid #000;
  border-radius: 54px;
  outline: 3px solid #66778b;
}
.wrist::after {
  content: '';
  position: absolute;
  top: 44px;
  right: -22px;
  width: 8px;
  height: 40px;
  border-radius: 0 5px 5px 0;
  background: #66778b;
}
.face {
  justify-content: space-between;
  background: #000;
}
.face time {
  margin-left: auto;
  font:
    38px/1 Inter-Medium,
    sans-serif;
  letter-spacing: -1.5px;
}
