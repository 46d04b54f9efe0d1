import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Icon } from '../icon';
import { useUiStrings } from '../strings';
import { Text } from '../text';
import { Touchable, type TouchableProps } from '../touchable';
import { useControlStyle } from './control-style';

interface PickerButtonProps extends TouchableProps {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  hasError?: boolean;
}

/** Looks like an input, shows the chosen value, and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder,
  hasError = false,
  ...props
}: PickerButtonProps): ReactNode {
  const t = useUiStrings();
  const text = value || (placeholder ?? t('choose'));
  return (
    <Touchable
      {...props}
      aria-label={`${label}: ${text}`}
      style={[
        useControlStyle(hasError),
        { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
      ]}
    >
      <Text fill numberOfLines={2} color={value ? 'text' : 'textMuted'}>
        {text}
      </Text>
      <Icon source={ChevronDown} />
    </Touchable>
  );
}
