import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../shared/components/Icon';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';

interface Props<Value> {
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChoose: (option: Value) => void;
  onDone: () => void;
}

export function ChoiceList<Value>({ options, value, labelOf, onChoose, onDone }: Props<Value>): ReactNode {
  function choose(option: Value): void {
    onDone();
    onChoose(option);
  }

  return (
    <View role="radiogroup">
      {options.map(option => (
        <Touchable
          key={labelOf(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => choose(option)}
          style={styles.row}
        >
          <Text variant={option === value ? 'bodyStrong' : 'body'}>{labelOf(option)}</Text>
          {option === value && <Icon name="check" color="accent" size={22} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
