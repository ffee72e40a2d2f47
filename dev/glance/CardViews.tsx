import type { ReactNode } from 'react';
import type { GlanceFrame } from '../../src/utils/glance/glanceCard';
import { joinFacts } from '../../src/utils/i18n/wording';
import { AlertStrip, BLANK, ScoreMeter, ScoreRow, SfSymbol, TemperatureRow } from './CardParts';

// Each follows a native view, in ios/Shared or in Android's widget_card.xml.

const scoreText = ({ score, scoreScale }: GlanceFrame): string =>
  score === null ? BLANK : score + scoreScale;

export function SquareCard({ showsCaptions, ...frame }: GlanceFrame & { showsCaptions: boolean }): ReactNode {
  return (
    <>
      <AlertStrip {...frame} />
      <b>{frame.place}</b>
      <TemperatureRow {...frame} size={showsCaptions ? 38 : 28} />
      {showsCaptions && <small>{frame.condition}</small>}
      <div className="spacer" />
      {showsCaptions && <small>{frame.scoreLabel}</small>}
      <ScoreRow {...frame} size={17} />
      <small>{frame.note}</small>
    </>
  );
}

export function WideCard(frame: GlanceFrame): ReactNode {
  const size = frame.alert ? 32 : 56;
  return (
    <>
      <AlertStrip {...frame} />
      <div className="columns">
        <b>{frame.place}</b>
        <small>{frame.scoreLabel}</small>
        <TemperatureRow {...frame} size={size} />
        <ScoreRow {...frame} size={size} />
        <small>{frame.condition}</small>
        <ScoreMeter {...frame} />
      </div>
      <div className="spacer" />
      <small>{frame.note}</small>
    </>
  );
}

export function AndroidCard(frame: GlanceFrame): ReactNode {
  const style = { fontSize: frame.alert ? 30 : 48 };
  return (
    <>
      <AlertStrip {...frame} />
      <div className="columns spacer">
        <b>{frame.place}</b>
        <small>{frame.scoreLabel}</small>
        <span className="figure" style={style}>
          {frame.temperature ?? BLANK}
        </span>
        <span className="figure" style={style}>
          {scoreText(frame)}
        </span>
        <small>{frame.condition}</small>
        <b className={`band ${frame.bandLevel}`}>{frame.band}</b>
      </div>
      <small>{frame.note}</small>
    </>
  );
}

export function CircularCard(frame: GlanceFrame): ReactNode {
  return (
    <div className="circular">
      {frame.badge && <strong>{frame.badge}</strong>}
      <b>{frame.temperature ?? BLANK}</b>
      {frame.badgeDetail ?? scoreText(frame)}
    </div>
  );
}

export function RectangularCard(frame: GlanceFrame): ReactNode {
  return (
    <div className="rectangular">
      <b>{frame.alert ?? frame.place}</b>
      <div className="row">
        {frame.temperature ?? BLANK}
        <SfSymbol name="tornado" size={15} />
        {scoreText(frame)} {frame.band}
      </div>
      <small>{joinFacts(frame.note, frame.alert && frame.place)}</small>
    </div>
  );
}

export function InlineCard({ summary }: GlanceFrame): ReactNode {
  return (
    <div className="row inline">
      <SfSymbol name="tornado" size={15} />
      {summary}
    </div>
  );
}
