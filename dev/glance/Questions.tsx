import { useState, type ReactNode } from 'react';
import type { GlanceHost } from '../../src/api/glance/glanceHost';
import type { Answer } from '../../src/utils/glance/answer';
import { QUESTION_LINKS } from '../../src/utils/glance/questions';
import { glance } from '../../src/utils/i18n/en/glance';
import { askGlance } from './askGlance';
import { browserAddress } from './SurfaceGallery';

export function Questions({ host }: { host: GlanceHost }): ReactNode {
  const [answer, setAnswer] = useState<Answer>();
  return (
    <section>
      <h2>Siri and shortcuts</h2>
      <div className="controls">
        {Object.values(QUESTION_LINKS).map(ask => (
          <button key={ask} onClick={() => void askGlance<Answer>(host, { ask }).then(setAnswer)}>
            {glance.question[ask]}
          </button>
        ))}
      </div>
      {answer && (
        <p className="answer" role="status">
          {answer.sentence} <a href={browserAddress(answer.link)}>Open in Stormwake</a>
        </p>
      )}
    </section>
  );
}
