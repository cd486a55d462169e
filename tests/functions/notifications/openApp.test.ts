function listUrls(html) {
  return [...new Set([...html.matchAll(/href="([^"]*)"/g)].map(([, url]) => url))];
}

async function fetchPage(query) {
  const response = await fetch(`${process.env.APP_LINK_URL}${query}`, { redirect: 'manual' });
  const html = await response.text();
  const [urls, footerUrls] = html.split('<footer>').map(listUrls);
  return { status: response.status, html, urls, footerUrls };
}

describe('openApp', () => {
  it('links to the same screen in the app', async () => {
    expect(await fetchPage('?company=c1&screen=todo&id=t1')).toMatchObject({
      status: 200,
      urls: ['footing://open?company=c1&amp;screen=todo&amp;id=t1'],
    });
  });

  it('opens the app for a link without a target', async () => {
    expect(await fetchPage('')).toMatchObject({ status: 200, urls: ['footing://open'] });
  });

  it('links to the install addresses', async () => {
    const { footerUrls } = await fetchPage('');

    expect(footerUrls).toEqual([process.env.IOS_INSTALL_URL, process.env.ANDROID_INSTALL_URL]);
  });

  it('passes on no other parameter', async () => {
    const { html } = await fetchPage('?company=c1&screen=home&redirect=https://elsewhere.test');

    expect(html).not.toContain('elsewhere.test');
  });

  it('explains an invalid link without repeating it', async () => {
    const { status, html } = await fetchPage('?company="><marquee>&screen=home');

    expect(status).toBe(400);
    expect(html).toContain('This link is incomplete');
    expect(html).not.toContain('marquee');
  });
});
