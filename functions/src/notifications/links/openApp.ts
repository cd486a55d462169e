import { onRequest } from 'firebase-functions/v2/https';
import { parseAppLink } from '@footing/domain/notifications/appLinks';
import { CONTENT_SECURITY_POLICY, renderLinkPage } from './renderLinkPage';

/**
 * Mail clients drop custom schemes, so mail links to this page. It reads no data, and builds every URL from
 * the validated target, so nothing else of the request reaches the response.
 */
export const openApp = onRequest({ invoker: 'public', maxInstances: 5 }, (request, response) => {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const link = parseAppLink(request.url);
  response
    .status(link.isValid ? 200 : 400)
    .set({
      'Cache-Control': 'private, max-age=3600',
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex',
    })
    .send(renderLinkPage(link));
});
