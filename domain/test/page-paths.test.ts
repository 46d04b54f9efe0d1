import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DISCIPLINES } from '../src/disciplines';
import {
  appendQuery,
  getCompanyPagePath,
  getJobPagePath,
  getListPagePath,
  parsePagePath,
} from '../src/page-paths';
import { STATES } from '../src/states';

const ids = fc.bigInt({ min: 1n, max: 10n ** 18n - 1n }).map(String);
const texts = fc.oneof(fc.string({ maxLength: 250 }), fc.string({ unit: 'binary' }));

test.each([
  ['/search', '/search?action=alert'],
  ['/search?keyword=driver', '/search?keyword=driver&action=alert'],
])('a parameter appended to %s gives %s', (path, expectedPath) => {
  expect(appendQuery(path, { action: 'alert' })).toBe(expectedPath);
});

test('a slug keeps the letters of Yoruba and Hausa words', () => {
  expect(getJobPagePath({ id: '7', title: 'Driver (Ọ̀yọ́ & Ɗanbatta)' })).toBe(
    '/vacancies/7-driver-oyo-danbatta',
  );
});

test("a job's path needs no escaping, whatever its title", () => {
  fc.assert(
    fc.property(ids, texts, (id, title) => {
      expect(getJobPagePath({ id, title })).toMatch(/^\/vacancies\/\d+(-[a-z\d]+)*$/);
    }),
  );
});

test('the path of a job or a company parses back to its id', () => {
  fc.assert(
    fc.property(ids, texts, (id, text) => {
      expect(parsePagePath(getJobPagePath({ id, title: text }))).toEqual({ type: 'job', id });
      expect(parsePagePath(getCompanyPagePath({ id, name: text }))).toEqual({
        type: 'company',
        id,
      });
    }),
  );
});

test("every list's path parses back to its filter", () => {
  for (const state of [undefined, ...STATES.values]) {
    for (const discipline of [undefined, ...DISCIPLINES.values]) {
      const filter = { state, discipline };
      expect(parsePagePath(getListPagePath(filter))).toEqual({ type: 'list', filter });
    }
  }
});
