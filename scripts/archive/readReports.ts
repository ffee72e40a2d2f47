import { assignIds } from './importers/assignIds';
import { readEccc } from './importers/eccc';
import { mendPositions } from './importers/mendPositions';
import { readNtp } from './importers/ntp';
import type { IdentifiedReport } from './importers/report';
import { readSpc } from './importers/spc';
import type { MirrorFiles } from './mirror';
import { enrichFromNcei } from './ncei/enrichFromNcei';
import { recentTornadoes } from './ncei/recentTornadoes';
import { readSegments } from './ncei/segment';
import { attachSurveys } from './surveys/attachSurveys';
import { readSourceFile, type SourceFile } from './table/sourceFile';
import type { Tally } from './Tally';

/** Every tornado in the agencies' files. Ids are given first, so that no correction or survey changes one. */
export function readReports(files: MirrorFiles, tally: Tally): IdentifiedReport[] {
  const read = <Row>(paths: string[], importer: (file: SourceFile, tally: Tally) => Row[]): Row[] =>
    paths.flatMap(path => importer(readSourceFile(path), tally));

  const canadian = assignIds([...read(files.eccc, readEccc), ...read(files.ntp, readNtp)]);
  const published = assignIds(read(files.spc, readSpc));
  const recent = assignIds(recentTornadoes(read(files.ncei, readSegments), tally));
  const american = [...enrichFromNcei(published, read(files.narratives, readSegments), tally), ...recent];
  const mended = american.map(report => mendPositions(report, tally));
  return [...attachSurveys(mended, files.surveys.map(readSourceFile), tally), ...canadian];
}
