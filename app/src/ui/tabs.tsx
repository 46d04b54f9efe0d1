import { MIN_TARGET_SIZE } from '@portal/domain/design-tokens';
import { formatInteger } from '@portal/domain/numbers';
import type { Option } from '@portal/domain/strings';
import type { ReactNode } from 'react';
import { Row } from './layout';
import { MutedText, Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface TabsProps<Value> {
  options: (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the sections of one screen. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row role="tablist" gap={0} wrap style={{ borderBottomWidth: 1, borderColor: colors.border }}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={{
              minHeight: MIN_TARGET_SIZE,
              justifyContent: 'center',
              paddingHorizontal: 16,
              borderBottomWidth: 2,
              borderColor: isSelected ? colors.primary : 'transparent',
            }}
          >
            <Text weight="medium" color={isSelected ? 'primary' : 'textMuted'}>
              {option.label}
              {option.count !== undefined && (
                <MutedText>{` ${formatInteger(option.count)}`}</MutedText>
              )}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
