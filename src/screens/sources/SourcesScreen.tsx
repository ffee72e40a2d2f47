import { Fragment, type ReactNode } from 'react';
import { ONLINE_TILES } from '../../api/providers/tiles/onlineTiles';
import { joinFacts } from '../../utils/i18n/wording';
import { ListCard } from '../shared/components/ListCard';
import { ListRow } from '../shared/components/ListRow';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { SectionLabel } from '../shared/components/SectionLabel';
import { useWording } from '../shared/hooks/useWording';
import { CONTACTED_HOSTS } from './contactedHosts';
import { CreditRow } from './CreditRow';
import { CREDITS } from './credits';

const { streets, imagery, terrain } = ONLINE_TILES;
const TILE_CREDITS = joinFacts(...[streets, ...imagery, terrain].map(layer => layer?.credit.full));

export function SourcesScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen>
      <ScreenHeader title={t('sources:title')} />
      <ScrollColumn>
        <SectionLabel title={t('sources:privacy.title')} />
        <ListCard>
          <ListRow title={t('sources:privacy.promise')} detail={t('sources:privacy.requests')} />
          {CONTACTED_HOSTS.map(({ sees, hosts }) => (
            <ListRow key={sees} title={t(`sources:sees.${sees}`)} detail={joinFacts(...hosts)} />
          ))}
        </ListCard>
        {(['history', 'live'] as const).map(section => (
          <Fragment key={section}>
            <SectionLabel title={t(`sources:${section}`)} />
            <ListCard>
              {CREDITS[section].map(credit => (
                <CreditRow key={credit.key} credit={credit} />
              ))}
            </ListCard>
          </Fragment>
        ))}
        <SectionLabel title={t('sources:maps')} />
        <ListCard>
          <ListRow title={t('sources:bundledMap')} detail={t('map:credits.bundled')} />
          <ListRow title={t('sources:onlineMaps')} detail={TILE_CREDITS} />
          <CreditRow credit={{ key: 'type', license: 'ofl' }} />
        </ListCard>
      </ScrollColumn>
    </Screen>
  );
}
