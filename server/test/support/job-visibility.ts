import { expect } from 'vitest';

/** Returns the names of the public lists, counts, maps and pages that show the company's only job. */
export async function findJobAppearances(server, job) {
  const { api, fetch } = server.guest;
  const { id, companyId, title: keyword } = job;
  const hasJob = (page) => page.items.some((item) => item.id === id);
  const linksToJob = async (path) =>
    (await (await fetch(path)).text()).includes(`/vacancies/${id}-`);
  const sitemapPaths = [
    ...(await (await fetch('/sitemap.xml')).text()).matchAll(/\/sitemap[\w-]+\.xml/g),
  ].flat();

  const checks = {
    feed: hasJob(await api.jobs.feed.query({ companyId })),
    search: hasJob(await api.search.jobs.query({ keyword })),
    map:
      (await api.search.map.query({ keyword, south: 4, west: 2, north: 14, east: 15 })).clusters
        .length > 0,
    companyCount: await api.companies.get.query({ id: companyId }).then(
      ({ openJobCount }) => openJobCount > 0,
      () => false,
    ),
    detail: await api.jobs.get.query({ id }).then(
      () => true,
      () => false,
    ),
    page: (await fetch(`/vacancies/${id}`)).ok,
    homePage: await linksToJob('/'),
    sitemap: (await Promise.all(['/sitemap.xml', ...sitemapPaths].map(linksToJob))).includes(true),
  };
  return Object.keys(checks).filter((name) => checks[name]);
}

export async function expectJobEverywhere(server, job) {
  expect(await findJobAppearances(server, job)).toEqual([
    'feed',
    'search',
    'map',
    'companyCount',
    'detail',
    'page',
    'homePage',
    'sitemap',
  ]);
}
