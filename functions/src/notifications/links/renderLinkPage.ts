import { createHash } from 'node:crypto';
import { escapeUTF8 as escapeHtml } from 'entities/escape';
import { renderSVG as renderQrCode } from 'uqr';
import {
  APP_SCHEME_URL,
  buildAppLink,
  type LinkTarget,
  type ParsedLink,
} from '@footing/domain/notifications/appLinks';
import { listInstallLinks } from '../../core/listInstallLinks';
import { getSetting } from '../../core/settings';

const COMPUTER_MEDIA_QUERY = '(hover: hover) and (pointer: fine) and (min-width: 600px)';

// A navigation stops the parser, so it waits until the page is complete.
const OPENING_SCRIPT = `addEventListener('load', () => {
  if (!matchMedia('${COMPUTER_MEDIA_QUERY}').matches) location.href = document.querySelector('.button').href;
});`;

const STYLE_SHEET = `
:root { --page: #F5F7FC; --card: #FFFFFF; --border: #E4E9F2; --text: #101828; --note: #556074; --link: #1B56B3; }
@media (prefers-color-scheme: dark) {
  :root { --page: #0B1120; --card: #151D30; --border: #26314A; --text: #F2F5FA; --note: #A0ADC4; --link: #8AB6FF; }
}
* { box-sizing: border-box; }
body { display: flex; flex-direction: column; align-items: center; justify-content: center; min-height: 100dvh;
  margin: 0; padding: 24px 16px; background: var(--page); color: var(--text); text-align: center;
  overflow-wrap: anywhere; font: 16px/24px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, sans-serif; }
main, footer { width: 100%; max-width: 420px; }
main { padding: 32px 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
footer { padding: 16px 24px 0; color: var(--note); font-size: 13px; line-height: 19px; }
h1 { margin: 12px 0 8px; font-size: 24px; line-height: 30px; }
p { margin: 0; color: var(--note); }
a { color: var(--link); font-weight: 600; text-decoration: none; }
.logo { border-radius: 15px; background: linear-gradient(135deg, #143F8A, #1667D1); }
.button { display: block; margin-top: 24px; padding: 14px; border-radius: 12px; background: #1B56B3; color: #FFFFFF; }
.button:active { transform: scale(0.98); }
.computer { display: none; }
.computer svg { display: block; width: 228px; margin: 20px auto 12px; border-radius: 12px; }
@media ${COMPUTER_MEDIA_QUERY} { .computer { display: block; } .phone { display: none; } }
`;

const LOGO = `<svg class="logo" role="img" aria-label="Footing" width="64" height="64" viewBox="0 0 64 64"
  fill="none" stroke-linecap="round" stroke-linejoin="round">
  <path d="M20.5 25l8 8 15.5-17" stroke="#FFFFFF" stroke-width="5.5"/>
  <path d="M19 43h26M19 49.5h26" stroke="#A9CBFF" stroke-width="3"/></svg>`;

function hashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${hashSource(OPENING_SCRIPT)}`,
  `style-src ${hashSource(STYLE_SHEET)}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const INVALID_LINK_CONTENT = `<h1>This link is incomplete</h1>
  <p>Part of it may have been cut off. Tap the link in the e-mail again, or open Footing on your phone to see what's waiting.</p>
  <div class="phone"><a class="button" href="${APP_SCHEME_URL}">Open Footing</a></div>`;

function renderOpeningContent(target: LinkTarget | null): string {
  const appUrl = escapeHtml(buildAppLink(APP_SCHEME_URL, target));
  const qrCode = renderQrCode(buildAppLink(getSetting('APP_LINK_URL'), target), { border: 4 });
  return `<div class="phone">
    <h1>Continue in Footing</h1>
    <p>Your to-dos, documents and messages are in the app. If it doesn't open by itself, tap the button.</p>
    <a class="button" href="${appUrl}">Open Footing</a>
  </div>
  <div class="computer">
    <h1>Continue on your phone</h1>
    <p>Footing is an app for iPhone and Android. Scan this code with your phone's camera, or open the e-mail there.</p>
    <div role="img" aria-label="QR code of this link">${qrCode}</div>
    <a href="${appUrl}">Footing is on this device</a>
  </div>
  <script>${OPENING_SCRIPT}</script>`;
}

function renderInstallHint(): string {
  const anchors = listInstallLinks().map(({ text, url }) => `<a href="${escapeHtml(url)}">${text}</a>`);
  return anchors.length > 0
    ? `Install ${anchors.join(' or ')}`
    : `Ask ${escapeHtml(getSetting('FIRM_NAME'))} where to get it`;
}

export function renderLinkPage(link: ParsedLink): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>Open Footing</title>
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <main>${LOGO}${link.isValid ? renderOpeningContent(link.target) : INVALID_LINK_CONTENT}</main>
  <footer>Don't have the app yet? ${renderInstallHint()}, then open this link again.</footer>
</body>
</html>`;
}
