import type { MailBlock, MailContent } from './types';

function renderBlock(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
    case 'note':
      return block.text;
    case 'list':
      return [block.title, ...block.items.map(item => `- ${item}`)].filter(Boolean).join('\n');
    case 'links':
      return [
        block.title,
        ...block.links.map(({ text, detail, url }) => `- ${text}\n  ${detail}\n  ${url}`),
      ].join('\n');
    case 'code':
      return block.code;
    case 'button':
      return `${block.label}: ${block.url}`;
  }
}

export function renderMailText({ heading, blocks }: MailContent, footer: string): string {
  return [heading, ...blocks.map(renderBlock), footer].join('\n\n');
}
