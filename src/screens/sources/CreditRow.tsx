import type { ReactNode } from 'react';
import { joinFacts } from '../../utils/i18n/wording';
import { Icon } from '../shared/components/Icon';
import { ListRow } from '../shared/components/ListRow';
import { useBrowser } from '../shared/hooks/useBrowser';
import { useLoaded } from '../shared/hooks/useLoaded';
import { useWording } from '../shared/hooks/useWording';
import { useServices } from '../shared/services';
import type { Credit } from './credits';

export function CreditRow({ credit: { key, license, licenseUrl, source } }: { credit: Credit }): ReactNode {
  const { t, format } = useWording();
  const { archive } = useServices();
  const browser = useBrowser();
  const manifest = useLoaded(archive.manifest);
  const lastDay = source && manifest?.lastDay[source];
  const dates =
    lastDay === undefined ? t('sources:notableOnly') : t('sources:through', { day: format.day(lastDay) });
  return (
    <ListRow
      title={t(`sources:credit.${key}.use`)}
      detail={joinFacts(
        t(`sources:credit.${key}.name`),
        license && t(`sources:license.${license}`),
        source && manifest && dates,
        browser.hasFailed && t('common:browserFailed'),
      )}
      onPress={licenseUrl === undefined ? undefined : () => browser.open(licenseUrl)}
    >
      {licenseUrl !== undefined && <Icon name="open-in-new" size={18} />}
    </ListRow>
  );
}
