import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { discussionFeed } from '../../api/feeds/outlookFeed';
import { discusses, type ForecastDiscussion } from '../../utils/outlooks/forecastDiscussion';
import type { Outlook } from '../../utils/outlooks/outlook';
import { Button } from '../shared/components/Button';
import { ModalSheet } from '../shared/components/ModalSheet';
import { Notice } from '../shared/components/Notice';
import { ReadingView } from '../shared/components/ReadingView';
import { Text } from '../shared/components/Text';
import { useFeed } from '../shared/hooks/useFeed';
import { useWording } from '../shared/hooks/useWording';

function DiscussionText({
  discussion,
  outlook,
}: {
  discussion: ForecastDiscussion;
  outlook: Outlook;
}): ReactNode {
  const { t } = useWording();
  return (
    <>
      {!discusses(discussion, outlook) && (
        <Notice icon="clock-alert-outline" detail={t('outlooks:discussion.otherIssue')} />
      )}
      {discussion.paragraphs.map(({ role, text }, index) =>
        role === 'heading' ? (
          <Text key={index} variant="bodyStrong" role="heading">
            {text}
          </Text>
        ) : (
          <Text key={index} color="textSecondary" selectable>
            {text}
          </Text>
        ),
      )}
    </>
  );
}

/** Fetches the text before it is opened, so that it is cached along with its map. */
export function DiscussionButton({ outlook, timeZone }: { outlook: Outlook; timeZone: string }): ReactNode {
  const { t } = useWording();
  const reading = useFeed(discussionFeed, outlook.day, useIsFocused());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        look="tonal"
        icon="text-box-outline"
        label={t('outlooks:discussion.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={t('outlooks:discussion.title', { day: outlook.day })}
          onClose={() => setIsOpen(false)}
        >
          <ReadingView reading={reading} failureTitle={t('outlooks:discussion.failed')} timeZone={timeZone}>
            {discussion => <DiscussionText discussion={discussion} outlook={outlook} />}
          </ReadingView>
        </ModalSheet>
      )}
    </>
  );
}
