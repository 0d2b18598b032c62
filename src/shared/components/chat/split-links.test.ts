import fc from 'fast-check';
import { splitLinks } from './split-links';

const urlsIn = text => splitLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com), then', ['https://www.example.com']],
  ['https://example.com/Mop_(tool)!', ['https://example.com/Mop_(tool)']],
  [
    'HTTP://a.example y http://b.example',
    ['HTTP://a.example', 'http://b.example'],
  ],
  ['awww.cute file:///etc tel:123 8.30pm', []],
])('%s', (text, urls) => expect(urlsIn(text)).toEqual(urls));

test('nothing is lost from the text, and every link is a web address', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom('www.', 'https://', 'data:', ')', '(', '.', ' ', '\n'),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const text = pieces.join('');
      expect(
        splitLinks(text)
          .map(one => one.text)
          .join(''),
      ).toBe(text);
      urlsIn(text).forEach(url => expect(url).toMatch(/^https?:\/\//i));
    }),
    { seed: 3 },
  );
});
