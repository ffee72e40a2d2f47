import type { ReactNode } from 'react';
import { Button } from '../shared/components/Button';
import { Notice } from '../shared/components/Notice';
import { useBrowser } from '../shared/hooks/useBrowser';
import { useWording } from '../shared/hooks/useWording';

export function ArchiveButton({ url }: { url: string }): ReactNode {
  const { t } = useWording();
  const browser = useBrowser();
  return (
    <>
      <Button
        look="tonal"
        icon="open-in-new"
        label={t('warnings:detail.open')}
        onPress={() => browser.open(url)}
      />
      {browser.hasFailed && <Notice icon="alert-circle-outline" detail={t('common:browserFailed')} />}
    </>
  );
}
