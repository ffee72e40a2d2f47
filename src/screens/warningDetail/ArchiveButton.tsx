import { useState, type ReactNode } from 'react';
import { Button } from '../shared/components/Button';
import { Notice } from '../shared/components/Notice';
import { useWording } from '../shared/hooks/useWording';
import { useServices } from '../shared/services';

export function ArchiveButton({ url }: { url: string }): ReactNode {
  const { t } = useWording();
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function open(): void {
    setHasFailed(false);
    links.openInBrowser(url).catch(() => setHasFailed(true));
  }

  return (
    <>
      <Button look="tonal" icon="open-in-new" label={t('warnings:detail.open')} onPress={open} />
      {hasFailed && <Notice icon="alert-circle-outline" detail={t('warnings:detail.openFailed')} />}
    </>
  );
}
