import { parseRichText, type TextBlock } from '@portal/domain/rich-text';
import type { ReactNode } from 'react';

interface BlockGroup {
  tag: 'h3' | 'p' | 'ul' | 'ol';
  blocks: TextBlock[];
}

function getItemNumber(block: TextBlock): number | undefined {
  return block.type === 'listItem' && block.marker !== '•' ? parseInt(block.marker, 10) : undefined;
}

function getTag(block: TextBlock): BlockGroup['tag'] {
  if (block.type === 'listItem') return getItemNumber(block) === undefined ? 'ul' : 'ol';
  return block.type === 'heading' ? 'h3' : 'p';
}

/** Puts adjacent list items of one kind in one group, and every other block in its own. */
function groupBlocks(blocks: TextBlock[]): BlockGroup[] {
  const groups: BlockGroup[] = [];
  for (const block of blocks) {
    const tag = getTag(block);
    const lastGroup = groups.at(-1);
    if (block.type === 'listItem' && lastGroup?.tag === tag) lastGroup.blocks.push(block);
    else groups.push({ tag, blocks: [block] });
  }
  return groups;
}

function Block({ block }: { block: TextBlock }): ReactNode {
  const content = block.spans.map((span, index) =>
    span.isBold ? <strong key={index}>{span.text}</strong> : span.text,
  );
  return block.type === 'listItem' ? <li value={getItemNumber(block)}>{content}</li> : content;
}

export function RichText({ text }: { text: string }): ReactNode {
  return groupBlocks(parseRichText(text)).map(({ tag: Tag, blocks }, groupIndex) => (
    <Tag key={groupIndex}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Tag>
  ));
}
