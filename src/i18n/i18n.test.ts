import {
  createFormat,
  defineTexts,
  describeRefusal,
  setLanguage,
  showRefusalTimesIn,
} from '.';
import { i18n } from './language';

const NOW = Date.parse('2027-02-09T03:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  setLanguage('en');
});

describe('texts', () => {
  const { translate } = defineTexts('sample', {
    en: {
      hello: 'Hi {{name}}, {{rest}}',
      site_one: '1 site',
      site_other: '{{count}} sites',
    },
    es: {
      hello: 'Hola {{name}}, {{rest}}',
      site_one: '1 sitio',
      site_other: '{{count}} sitios',
    },
  });
  const sites = () => [0, 1, 1e6].map(count => translate('site', { count }));

  test('plurals follow the language', () => {
    setLanguage('es');
    expect(sites()).toEqual(['0 sitios', '1 sitio', '1000000 sitios']);
  });

  test('plurals work on an engine without Intl.PluralRules', () => {
    const missing = jest.replaceProperty(globalThis, 'Intl', {});
    i18n.services.pluralResolver.clearCache();
    expect(sites()).toEqual(['0 sites', '1 site', '1000000 sites']);
    missing.restore();
  });

  test.each(['<b>&', '$t(site_one)', '$&', '{{rest}}'])(
    '%p stays text',
    name => {
      expect(translate('hello', { name, rest: 'bye' })).toBe(`Hi ${name}, bye`);
    },
  );
});

describe('refusals', () => {
  test('are worded by code in the language of the reader, with readable dates', () => {
    setLanguage('es');
    const details = { name: 'Ana', date: '2027-02-08' };
    expect(describeRefusal({ code: 'shift_overlap', details })).toMatch(
      /^Se cruza .*Ana.* lun.* 8 .*feb/,
    );
  });

  test('show instants in the time zone of the company', () => {
    showRefusalTimesIn('America/Chicago');
    const details = { name: 'Ana', date: '2027-02-09T00:00:00.000Z' };
    expect(describeRefusal({ code: 'shift_overlap', details })).toMatch(
      /Mon, Feb 8, 6:00\sPM/,
    );
  });

  test('keep the words of a newer server, and hide those of a crash', () => {
    expect(describeRefusal({ code: 'from_the_future', message: 'No.' })).toBe(
      'No.',
    );
    expect(describeRefusal(new TypeError('x is undefined'))).toMatch(
      /went wrong/,
    );
  });
});

describe('formats', () => {
  const format = createFormat('en', 'America/Chicago');

  test('a calendar date never shifts, and an instant falls on the local day', () => {
    expect(format.day('2027-02-09')).toBe('Tue, Feb 9');
    expect(format.dateOf(NOW)).toBe('2027-02-08');
    expect(format.relativeDay('2027-02-09')).toBe('Tomorrow');
    expect(format.day('2026-12-31')).toBe('Thu, Dec 31, 2026');
  });

  test('durations round once, to the minute', () => {
    expect([0, 3599, 29_100, 144_000, -900, -10].map(format.duration)).toEqual([
      '0:00',
      '1:00',
      '8:05',
      '40:00',
      '−0:15',
      '0:00',
    ]);
  });

  test('amounts', () => {
    expect(['1082.5', '0.0525'].map(format.money)).toEqual([
      '$1,082.50',
      '$0.0525',
    ]);
    expect([900.2, 999.7, 1240].map(format.distance)).toEqual([
      '900 m',
      '1 km',
      '1.2 km',
    ]);
    expect([3, -3, -0].map(format.signed)).toEqual(['+3', '−3', '0']);
    expect(format.relative(NOW - 5 * 60_000)).toBe('5 min ago');
  });
});
