import { JSDOM } from 'jsdom';

/** Fetches a light page, following redirects, and parses it as a browser without JavaScript does. */
export async function fetchPage(client, path, init = {}) {
  const response = await client.fetch(path, init);
  const { document } = new JSDOM(await response.text()).window;
  const getAttribute = (selector, name) => document.querySelector(selector)?.getAttribute(name);
  const getTexts = (selector) =>
    [...document.querySelectorAll(selector)].map((node) => node.textContent);
  return {
    status: response.status,
    document,
    getTexts,
    text: document.body.textContent,
    jobTitles: getTexts('a h3'),
    jobPosting: JSON.parse(getTexts('script[type="application/ld+json"]')[0] ?? 'null'),
    canonicalUrl: getAttribute('link[rel=canonical]', 'href'),
    getMeta: (name) => getAttribute(`meta[name="${name}"], meta[property="${name}"]`, 'content'),
    getLinkHref: (label) =>
      [...document.links].find((link) => link.textContent === label)?.getAttribute('href'),
  };
}

/** Returns the URLs in a sitemap or a sitemap index. Malformed XML throws. */
export async function fetchSitemapUrls(client, path = '/sitemap.xml') {
  const xml = await (await client.fetch(path)).text();
  const { document } = new JSDOM(xml, { contentType: 'application/xml' }).window;
  return [...document.querySelectorAll('loc')].map((node) => node.textContent);
}
