export interface Stretch {
  text: string;
  url?: string;
}

const LINK = /\b((?:https?:\/\/|www\.)[^\s<>"]+)/gi;
const PUNCTUATION = `.,;:!?'’”»]`;

/** Leaves the sentence its full stop, and a bracket that the address did not open. */
function addressIn(word: string): string {
  let unopened = word.split(')').length - word.split('(').length;
  let end = word.length;
  const isOutside = (mark: string): boolean =>
    mark === ')' ? unopened-- > 0 : PUNCTUATION.includes(mark);
  while (isOutside(word.charAt(end - 1))) {
    end -= 1;
  }
  return word.slice(0, end);
}

/** Only web addresses become links: no other scheme can be opened from a user's text. */
export function splitLinks(text: string): Stretch[] {
  return text
    .split(LINK)
    .flatMap((part, at): Stretch[] => {
      if (at % 2 === 0) {
        return [{ text: part }];
      }
      const address = addressIn(part);
      const url = /^www/i.test(address) ? `https://${address}` : address;
      return [{ text: address, url }, { text: part.slice(address.length) }];
    })
    .filter(stretch => stretch.text !== '');
}
