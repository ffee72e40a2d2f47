import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { warningTextFeed } from '../../api/feeds/historicWarningFeeds';
import { reflow } from '../../utils/alerts/reflow';
import type { HistoricWarning } from '../../utils/replay/historicWarning';
import { Card } from '../shared/components/Card';
import { Notice } from '../shared/components/Notice';
import { ReadingView } from '../shared/components/ReadingView';
import { SectionLabel } from '../shared/components/SectionLabel';
import { Text } from '../shared/components/Text';
import { useDownloadFirst } from '../shared/downloads/useDownloadFirst';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';

function Product({ text }: { text: string }): ReactNode {
  const [routingCodes, ...paragraphs] = reflow(text);
  return (
    <Card testID="warning-text" style={styles.product}>
      <Text variant="caption" color="textTertiary" selectable>
        {routingCodes}
      </Text>
      <Text selectable>{paragraphs.join('\n\n')}</Text>
    </Card>
  );
}

export function OriginalText({
  warning,
  timeZone,
}: {
  warning: HistoricWarning;
  timeZone: string;
}): ReactNode {
  const { t } = useWording();
  const reading = useDownloadFirst(
    warning.eventId,
    ({ warnings }) => warnings?.find(({ id }) => id === warning.id)?.text,
    warningTextFeed,
    warning,
  );
  return (
    <>
      <SectionLabel title={t('warnings:detail.text')} />
      <ReadingView reading={reading} failureTitle={t('warnings:detail.textNotLoaded')} timeZone={timeZone}>
        {text =>
          text === null ? (
            <Notice icon="archive-off-outline" detail={t('warnings:detail.textNotOnRecord')} />
          ) : (
            <Product text={text} />
          )
        }
      </ReadingView>
      <Text variant="caption" color="textSecondary" style={styles.credit}>
        {t('sources:credit.warnings.name')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ product: { gap: spacing.md }, credit: { paddingHorizontal: spacing.xs } });
