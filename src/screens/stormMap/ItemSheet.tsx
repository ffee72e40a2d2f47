import type { ReactNode } from 'react';
import { ModalSheet } from '../shared/components/ModalSheet';
import { Notice } from '../shared/components/Notice';
import { Text } from '../shared/components/Text';
import type { StormItem } from './stormItem';

export function ItemSheet({ item, onClose }: { item: StormItem; onClose: () => void }): ReactNode {
  return (
    <ModalSheet title={item.title} onClose={onClose}>
      <Notice icon={item.icon} detail={item.facts} />
      {item.paragraphs?.map(paragraph => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </ModalSheet>
  );
}
