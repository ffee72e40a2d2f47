import type { Point } from '../../../utils/geo/point';
import type { ModelHour } from '../../../utils/potential/modelHour';
import type { Feeds } from '../feed';

/** One model's plan of requests. Each reply is cached by itself, so a plan run again asks only for what is new. */
export interface ModelLoader {
  firstHour(feeds: Feeds, point: Point, timeMs: number): Promise<ModelHour>;
  /** The five hours after `first`. */
  laterHours(feeds: Feeds, point: Point, first: ModelHour): Promise<ModelHour[]>;
}
