import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../shared/components/Button';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useDownload } from '../shared/downloads/useDownload';
import { useLoaded } from '../shared/hooks/useLoaded';
import { useWording } from '../shared/hooks/useWording';
import { useServices } from '../shared/services';
import { Section } from './Section';

/** A longer account opens folded. */
const SHORT_CHARS = 600;
const FOLDED_LINES = 6;

/** The narrative that the forecast office wrote, where there is one. */
export function OfficialAccount({ eventId }: { eventId: string }): ReactNode {
  const { t } = useWording();
  const { archive } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const archived = useLoaded(useCallback(() => archive.narrative(eventId), [archive, eventId]));
  const download = useDownload(archived === null ? eventId : undefined);
  const narrative = archived ?? download?.narrative;
  if (!narrative) return null;

  const isLong = narrative.length > SHORT_CHARS;
  return (
    <Section title={t('event:account.title')}>
      <Text
        testID="narrative"
        selectable
        numberOfLines={isLong && !isOpen ? FOLDED_LINES : undefined}
        style={styles.prose}
      >
        {narrative.replace(/\n+/g, '\n\n')}
      </Text>
      <Row spread gap="lg">
        <Text variant="caption" color="textTertiary" style={styles.credit}>
          {t('event:account.credit')}
        </Text>
        {isLong && (
          <Button
            look="text"
            label={t(isOpen ? 'event:account.less' : 'event:account.more')}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        )}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ prose: { lineHeight: 22 }, credit: { flexShrink: 1 } });
