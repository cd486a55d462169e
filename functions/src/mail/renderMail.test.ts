import { renderMailHtml } from './renderMailHtml';
import { renderMailText } from './renderMailText';

function buildContent(text) {
  return {
    subject: text,
    heading: text,
    blocks: [
      { type: 'paragraph', text },
      { type: 'list', title: text, items: [text, text] },
      { type: 'code', code: text },
      { type: 'button', label: text, url: `https://example.com/${text}` },
      { type: 'note', text },
    ],
  };
}

describe('renderMailHtml', () => {
  it('escapes every string', () => {
    const markup = '"><b>R&D</b>';
    const escapedMarkup = '&quot;&gt;&lt;b&gt;R&amp;D&lt;/b&gt;';
    const expectedHtml = renderMailHtml(buildContent('VALUE'), 'VALUE').replaceAll('VALUE', escapedMarkup);

    expect(renderMailHtml(buildContent(markup), markup)).toBe(expectedHtml);
  });
});

describe('renderMailText', () => {
  it('renders every block without escaping', () => {
    expect(renderMailText(buildContent('R&D'), 'Footer').split('\n\n')).toEqual([
      'R&D',
      'R&D',
      'R&D\n- R&D\n- R&D',
      'R&D',
      'R&D: https://example.com/R&D',
      'R&D',
      'Footer',
    ]);
  });
});
