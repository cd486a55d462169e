import { escapeUTF8 as escapeHtml } from 'entities/escape';
import type { MailBlock, MailContent, MailLink } from './types';

// Many mail clients drop style sheets, so the light theme is inline and the layout uses tables.
const FONT_FAMILY = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Inter,Helvetica,Arial,sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" cellpadding="0" cellspacing="0" border="0"';
const BODY_STYLE = 'font-size:16px;line-height:24px;color:#101828';
const NOTE_STYLE = 'font-size:13px;line-height:19px;color:#556074';
const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark) {
  .page { background: #0B1120 !important; }
  .card { background: #151D30 !important; border-color: #26314A !important; }
  .text { color: #F2F5FA !important; border-color: #26314A !important; }
  .note { color: #A0ADC4 !important; }
  .brand { color: #8AB6FF !important; }
  .code { background: #192B4F !important; color: #F2F5FA !important; }
}`;

function renderLink({ text, detail, url }: MailLink): string {
  return `<a href="${escapeHtml(url)}" style="display:block;text-decoration:none">
    <span class="brand" style="color:#1B56B3;font-weight:600">${escapeHtml(text)}</span><br>
    <span class="note" style="${NOTE_STYLE}">${escapeHtml(detail)}</span></a>`;
}

function renderList(title: string | undefined, htmlItems: string[]): string {
  const heading = title
    ? `<h2 class="text" style="margin:24px 0 0;${BODY_STYLE};font-weight:600">${escapeHtml(title)}</h2>`
    : '';
  const itemStyle = `margin:0;padding:10px 0;border-top:1px solid #E4E9F2;${BODY_STYLE}`;
  const listItems = htmlItems.map(html => `<li class="text" style="${itemStyle}">${html}</li>`);
  return `${heading}<ul style="margin:12px 0 0;padding:0;list-style:none">${listItems.join('')}</ul>`;
}

function renderBlock(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return `<p class="text" style="margin:12px 0 0;${BODY_STYLE}">${escapeHtml(block.text)}</p>`;
    case 'note':
      return `<p class="note" style="margin:20px 0 0;${NOTE_STYLE}">${escapeHtml(block.text)}</p>`;
    case 'list':
      return renderList(block.title, block.items.map(escapeHtml));
    case 'links':
      return renderList(block.title, block.links.map(renderLink));
    case 'code':
      return `<p class="code" style="margin:20px 0 0;padding:18px 0 18px 8px;border-radius:12px;
        background:#E8F0FD;color:#143F8A;font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;
        text-align:center">${escapeHtml(block.code)}</p>`;
    case 'button':
      return `<table ${TABLE_ATTRIBUTES} width="100%" style="margin-top:20px"><tr>
        <td align="center" style="border-radius:12px;background:#1B56B3">
          <a href="${escapeHtml(block.url)}" style="display:block;padding:14px 24px;color:#FFFFFF;font-size:16px;
            line-height:20px;font-weight:600;text-decoration:none">${escapeHtml(block.label)}</a>
        </td></tr></table>`;
  }
}

export function renderMailHtml({ subject, heading, blocks }: MailContent, footer: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>${escapeHtml(subject)}</title>
  <style>${DARK_STYLE_SHEET}</style>
</head>
<body class="page" style="margin:0;background:#F5F7FC">
  <table ${TABLE_ATTRIBUTES} width="100%"><tr><td align="center" style="padding:32px 16px">
    <table ${TABLE_ATTRIBUTES} width="100%"
      style="max-width:520px;table-layout:fixed;word-wrap:break-word;font-family:${FONT_FAMILY}">
      <tr><td class="brand" style="padding:0 4px 16px;color:#1B56B3;font-size:20px;font-weight:700">Footing</td></tr>
      <tr><td class="card" style="padding:28px 24px;border:1px solid #E4E9F2;border-radius:16px;background:#FFFFFF">
        <h1 class="text" style="margin:0;color:#101828;font-size:24px;line-height:30px">${escapeHtml(heading)}</h1>
        ${blocks.map(renderBlock).join('\n')}
      </td></tr>
      <tr><td class="note" style="padding:16px 4px 0;${NOTE_STYLE}">${escapeHtml(footer)}</td></tr>
    </table>
  </td></tr></table>
</body>
</html>`;
}
