import { Children, type ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';
import { Row, Stack } from '../layout';
import { useUiStrings } from '../strings';
import { MutedText, Text } from '../text';
import { useAnnouncement } from '../use-announcement';

interface FieldLabels {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends FieldLabels {
  control: Control<Values>;
  name: Path<Values>;
}

/** Lays out a control with its label and its hint or error. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  children,
}: FieldLabels & { error?: string; children: ReactNode }): ReactNode {
  const t = useUiStrings();
  useAnnouncement(error);
  return (
    <Stack gap={4}>
      <Row>
        <Text size="small" weight="medium">
          {label}
        </Text>
        {isOptional && <MutedText size="caption">{t('optional')}</MutedText>}
      </Row>
      {children}
      {error ? (
        <Text role="alert" size="small" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? <MutedText>{hint}</MutedText> : null}
    </Stack>
  );
}

/** Puts fields side by side where each can have `minWidth`, and stacks them otherwise. */
export function FieldRow({
  minWidth = 220,
  children,
}: {
  minWidth?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap gap={16} align="flex-start">
      {Children.map(
        children,
        (child) =>
          child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{child}</View>,
      )}
    </Row>
  );
}
