import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MATCH_ORDERS, type MatchOrder } from '../../../utils/tornadoes/matchOrder';
import { Icon } from '../../shared/components/Icon';
import { ModalSheet } from '../../shared/components/ModalSheet';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useWording } from '../../shared/hooks/useWording';
import { spacing } from '../../shared/theme/theme';
import { ChoiceList } from '../filters/ChoiceList';

interface Props {
  order: MatchOrder;
  hasCentre: boolean;
  onChoose: (order: MatchOrder) => void;
}

export function SortButton({ order, hasCentre, onChoose }: Props): ReactNode {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const title = t('explorer:sort.title');
  const name = t(`explorer:sort.name.${order}`);
  return (
    <>
      <Touchable
        aria-label={t('explorer:chip', { name: title, value: name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="sort-variant" size={18} />
        <Text variant="label" color="textSecondary">
          {name}
        </Text>
      </Touchable>
      {isOpen && (
        <ModalSheet title={title} onClose={close}>
          <ChoiceList
            options={MATCH_ORDERS.filter(option => hasCentre || option !== 'distance')}
            value={order}
            labelOf={option => t(`explorer:sort.choice.${option}`)}
            onChoose={onChoose}
            onDone={close}
          />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
});
