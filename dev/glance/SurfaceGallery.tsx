import type { PropsWithChildren, ReactNode } from 'react';
import { APP_SCHEME } from '../../src/utils/glance/appLink';
import type { GlanceFrame } from '../../src/utils/glance/glanceCard';
import { AndroidCard, CircularCard, InlineCard, RectangularCard, SquareCard, WideCard } from './CardViews';

export const browserAddress = (link: string): string => link.replace(APP_SCHEME, '/');

interface SurfaceProps {
  title: string;
  look: string;
  frame: GlanceFrame;
}

function Surface({ title, look, frame, children }: PropsWithChildren<SurfaceProps>): ReactNode {
  return (
    <figure>
      <a
        className={`surface ${look}`}
        href={browserAddress(frame.link)}
        aria-label={frame.accessibilityLabel}
      >
        {children}
      </a>
      <figcaption>{title}</figcaption>
    </figure>
  );
}

export function SurfaceGallery({ frame }: { frame: GlanceFrame }): ReactNode {
  const clock = <time>{new Date(frame.from).toLocaleTimeString('en-GB', { timeStyle: 'short' })}</time>;
  return (
    <div className="gallery">
      <Surface title="Small widget" look="widget square" frame={frame}>
        <SquareCard {...frame} showsCaptions={frame.alert === null} />
      </Surface>
      <Surface title="Medium widget" look="widget" frame={frame}>
        <WideCard {...frame} />
      </Surface>
      <Surface title="Android widget" look="widget android" frame={frame}>
        <AndroidCard {...frame} />
      </Surface>
      <Surface title="Lock Screen" look="lock-screen" frame={frame}>
        <InlineCard {...frame} />
        {clock}
        <div className="row">
          <RectangularCard {...frame} />
          <CircularCard {...frame} />
        </div>
      </Surface>
      <Surface title="Watch app" look="wrist" frame={frame}>
        <SquareCard {...frame} showsCaptions />
      </Surface>
      <Surface title="Complications" look="wrist face" frame={frame}>
        <InlineCard {...frame} />
        <div className="row">
          <CircularCard {...frame} />
          {clock}
        </div>
        <RectangularCard {...frame} />
      </Surface>
    </div>
  );
}
