import { parseRichText, type TextBlock } from '@portal/domain/rich-text';
import { memo, type ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Text } from './text';

function Block({ block }: { block: TextBlock }): ReactNode {
  const content = block.spans.map((span, index) =>
    span.isBold ? (
      <Text key={index} weight="bold">
        {span.text}
      </Text>
    ) : (
      span.text
    ),
  );
  if (block.type !== 'listItem') {
    return (
      <Text
        selectable
        weight={block.type === 'heading' ? 'bold' : 'regular'}
        style={{ marginVertical: 4 }}
      >
        {content}
      </Text>
    );
  }
  return (
    <Row align="flex-start">
      <Text color="textMuted" style={{ minWidth: 12, flexShrink: 0 }}>
        {block.marker}
      </Text>
      <Text selectable fill>
        {content}
      </Text>
    </Row>
  );
}

export const RichText = memo(function RichText({ text }: { text: string }): ReactNode {
  return (
    <Stack gap={4}>
      {parseRichText(text).map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Stack>
  );
});
