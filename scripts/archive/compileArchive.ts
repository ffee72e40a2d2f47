import { localDay } from '../../src/utils/time/zones';
import type { ArchiveManifest } from '../../src/utils/tornadoes/archiveManifest';
import { TORNADO_SOURCES, type TornadoEvent } from '../../src/utils/tornadoes/tornado';
import { loadCities } from '../cities/loadCities';
import type { Catalogue } from './catalogue/encodeCatalogue';
import { createGazetteer } from './describe/gazetteer';
import { describeOutbreaks, outbreakIdOf } from './describe/outbreaks';
import type { IdentifiedReport } from './importers/report';
import { missingParts, type MirrorFiles } from './mirror';
import type { NotableTable } from './notable/readNotable';
import { readReports } from './readReports';
import type { Tally } from './Tally';

function toEvents(
  reports: IdentifiedReport[],
  notable: NotableTable,
): Pick<Catalogue, 'events' | 'narratives'> {
  const locate = createGazetteer(reports.length > 0 ? loadCities() : []);
  const names = new Map(notable.tornadoes.map(({ id, name }) => [id, name]));
  const narratives = new Map<string, string>();
  const events = reports.map(({ site, narrative, ...facts }) => {
    if (narrative !== null) narratives.set(facts.id, narrative);
    return {
      name: names.get(facts.id) ?? null,
      outbreakId: outbreakIdOf(facts.startTimeMs, site.region, notable.outbreaks),
      downloaded: false,
      ...locate(facts, site),
      ...facts,
    };
  });
  return { events, narratives };
}

/** Notable tornadoes of the missing sources, but no preliminary one that a newer SPC edition has taken in. */
function standIns(notable: NotableTable, files: MirrorFiles, reports: IdentifiedReport[]): TornadoEvent[] {
  const isPublished = ({ source, startTimeMs }: TornadoEvent): boolean =>
    source === 'ncei' && reports.some(report => report.source === 'spc' && report.startTimeMs >= startTimeMs);
  return notable.tornadoes.filter(tornado => files[tornado.source].length === 0 && !isPublished(tornado));
}

function checkIds(events: TornadoEvent[], notable: NotableTable, tally: Tally): void {
  const ids = new Set<string>();
  for (const { id } of events) {
    if (ids.has(id)) throw new Error(`Two tornadoes have the id ${id}`);
    ids.add(id);
  }
  for (const { id, name } of notable.tornadoes) {
    if (name !== null && !ids.has(id))
      tally.add('Named tornadoes that the sources lack', 1, `${name}, ${id}`);
  }
}

function lastDays(events: TornadoEvent[], files: MirrorFiles): ArchiveManifest['lastDay'] {
  const lastEvents = TORNADO_SOURCES.filter(source => files[source].length > 0).flatMap(
    source => events.findLast(event => event.source === source) ?? [],
  );
  return Object.fromEntries(lastEvents.map(last => [last.source, localDay(last.startTimeMs, last.timeZone)]));
}

export function compileArchive(files: MirrorFiles, notable: NotableTable, tally: Tally): Catalogue {
  const reports = readReports(files, tally);
  const { events: reported, narratives } = toEvents(reports, notable);
  const events = [...reported, ...standIns(notable, files, reports)].sort(
    (a, b) => a.startTimeMs - b.startTimeMs || (a.id < b.id ? -1 : 1),
  );
  checkIds(events, notable, tally);
  const hasEverySource = TORNADO_SOURCES.every(source => files[source].length > 0);
  return {
    events,
    outbreaks: describeOutbreaks(notable.outbreaks, events, hasEverySource),
    narratives,
    manifest: { eventCount: events.length, missing: missingParts(files), lastDay: lastDays(events, files) },
  };
}
