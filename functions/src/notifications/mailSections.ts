import { buildAppLink, findCommonTarget, type LinkTarget } from '@footing/domain/notifications/appLinks';
import { getSetting } from '../core/settings';
import type { MailBlock } from '../mail/types';

// Gmail clips a mail at about 100 KB.
const MAX_SECTION_COUNT = 15;
const MAX_TODO_ITEM_COUNT = 8;

export interface MailItem {
  text: string;
  detail: string;
  target: LinkTarget;
}

/** What one mail says about one company. */
export interface MailSection {
  companyName: string;
  items: MailItem[];
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Replaces the to-dos past the limit with one item that opens the list. */
export function limitTodoItems(companyId: string, items: MailItem[]): MailItem[] {
  const excessCount = items.length - MAX_TODO_ITEM_COUNT;
  if (excessCount <= 0) {
    return items;
  }
  const target: LinkTarget = { companyId, screen: 'todos' };
  return [
    ...items.slice(0, MAX_TODO_ITEM_COUNT),
    { text: formatCount(excessCount, 'more to-do'), detail: 'See the full list in Footing', target },
  ];
}

function buildMailLink(target: LinkTarget | null): string {
  return buildAppLink(getSetting('APP_LINK_URL'), target);
}

export function buildSectionBlocks(sections: MailSection[]): MailBlock[] {
  const blocks = sections
    .toSorted((left, right) => left.companyName.localeCompare(right.companyName))
    .slice(0, MAX_SECTION_COUNT)
    .map(({ companyName, items }): MailBlock => ({
      type: 'links',
      title: companyName,
      links: items.map(({ text, detail, target }) => ({ text, detail, url: buildMailLink(target) })),
    }));
  const excessCount = sections.length - MAX_SECTION_COUNT;
  if (excessCount > 0) {
    blocks.push({
      type: 'paragraph',
      text: `And ${formatCount(excessCount, 'more company', 'more companies')}.`,
    });
  }
  const targets = sections.flatMap(({ items }) => items.map(({ target }) => target));
  return [
    ...blocks,
    { type: 'button', label: 'Open Footing', url: buildMailLink(findCommonTarget(targets)) },
    { type: 'note', text: 'Please reply in the app. You can choose which e-mails you get in its Settings.' },
  ];
}

/** For a subject line: the number of companies, or the only one with its first item. */
export function summarizeSections(sections: MailSection[]): string {
  const [section] = sections;
  const [item, ...otherItems] = section?.items ?? [];
  if (!section || !item || sections.length > 1) {
    return `${sections.length} companies`;
  }
  return `${section.companyName}: ${item.text}${otherItems.length > 0 ? ', and more' : ''}`;
}
