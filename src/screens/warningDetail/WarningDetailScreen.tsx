import type { ReactNode } from 'react';
import { joinFacts } from '../../utils/i18n/wording';
import { tornadoTitle } from '../../utils/tornadoes/tornadoWording';
import type { StackProps } from '../navigation/routes';
import { EmptyState } from '../shared/components/EmptyState';
import { Loading } from '../shared/components/Loading';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { useWording } from '../shared/hooks/useWording';
import { TornadoNotFound } from '../shared/warnings/TornadoNotFound';
import { useHistoricWarnings } from '../shared/warnings/useHistoricWarnings';
import { useTornado } from '../shared/warnings/useTornado';
import { WarningsView } from '../shared/warnings/WarningsView';
import { ArchiveButton } from './ArchiveButton';
import { OriginalText } from './OriginalText';
import { WarningStepper } from './WarningStepper';
import { WarningSummary } from './WarningSummary';

export function WarningDetailScreen({ route, navigation }: StackProps<'WarningDetail'>): ReactNode {
  const { t, format } = useWording();
  const event = useTornado(route.params.id);
  const reading = useHistoricWarnings(event ?? null);
  if (event === undefined) return <Loading />;
  if (event === null) return <TornadoNotFound />;

  const { timeZone } = event;
  return (
    <Screen>
      <ScreenHeader
        title={t('warnings:detail.title')}
        subtitle={joinFacts(tornadoTitle(t, event), format.date(event.startTimeMs, timeZone))}
      />
      <ScrollColumn>
        <WarningsView reading={reading} timeZone={timeZone}>
          {warnings => {
            const warning = warnings.find(({ id }) => id === route.params.warningId);
            return warning === undefined ? (
              <EmptyState
                icon="link-variant-off"
                title={t('warnings:detail.unknown')}
                detail={t('warnings:detail.unknownDetail')}
              />
            ) : (
              <>
                <WarningStepper
                  warning={warning}
                  warnings={warnings}
                  onStep={warningId => navigation.setParams({ warningId })}
                />
                <WarningSummary warning={warning} warnings={warnings} timeZone={timeZone} />
                <ArchiveButton url={warning.archiveUrl} />
                <OriginalText warning={warning} timeZone={timeZone} />
              </>
            );
          }}
        </WarningsView>
      </ScrollColumn>
    </Screen>
  );
}
