import { LIMITS } from '@portal/domain/limits';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { TextInput, type TextInputProps } from './text-input';

export function SearchInput(props: TextInputProps): ReactNode {
  return (
    <View>
      <TextInput
        placeholder={props.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.lineLength}
        {...props}
        style={[{ paddingLeft: 40 }, props.style]}
      />
      <View style={styles.icon}>
        <Icon source={Search} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    left: 12,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
