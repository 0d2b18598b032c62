import { Refusal } from '../contract/refusal';

interface Position {
  lat: number;
  lng: number;
}

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?${NUMBER})(?: ?° ?(?:(${NUMBER}) ?' ?(?:(${NUMBER}) ?")?)?)?`;
const BETWEEN = '(?: ?[,;/] ?| )';
// O is oeste, west.
const LETTERS_AFTER = new RegExp(
  `^${ANGLE} ?([NS])?${BETWEEN}${ANGLE} ?([EWO])?$`,
  'i',
);
const LETTERS_BEFORE = /^([NS]) ?(.+?)[ ,;]+([EWO]) ?(.+)$/i;

// In order of trust: a Google link's pin, a named point, the middle of the view.
const IN_LINKS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[?&](?:q|query|ll|coordinate|destination|daddr)=|^geo:|\/(?:place|search)\/)(-?\d+\.\d+)(?:,|%2C)(?:\+|%20)?(-?\d+\.\d+)/i,
  /@(-?[\d.]+),(-?[\d.]+)/,
  /#map=\d+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

function degreesOf(parts: (string | undefined)[]): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts
    .slice(0, 3)
    .map(part => Math.abs(Number(part?.replace(',', '.') ?? 0)));
  if (minutes >= 60 || seconds >= 60) {
    return NaN;
  }
  const isNegative = parts[0]?.startsWith('-') || /[SWO]/i.test(parts[3] ?? '');
  const size = Number((degrees + minutes / 60 + seconds / 3600).toFixed(7));
  return isNegative && size > 0 ? -size : size;
}

function findPosition(text: string): Position | undefined {
  const linked = IN_LINKS.map(link => link.exec(text)).find(Boolean);
  if (linked) {
    return { lat: Number(linked[1]), lng: Number(linked[2]) };
  }
  // `41,88` is one number with a decimal comma, not a place at sea.
  if (/^-?\d+,\d+$/.test(text)) {
    return undefined;
  }
  const parts = LETTERS_AFTER.exec(text.replace(LETTERS_BEFORE, '$2$1 $4$3'));
  return parts
    ? { lat: degreesOf(parts.slice(1, 5)), lng: degreesOf(parts.slice(5)) }
    : undefined;
}

/** A pasted position: decimal degrees, degrees with minutes and seconds, or a map's link. */
export function readPosition(typed: string, field = 'position'): Position {
  const text = typed
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/^[([] ?| ?[)\]]$/g, '');
  if (text === '') {
    throw new Refusal('required', { field });
  }
  const position = findPosition(text);
  if (
    position &&
    Math.abs(position.lat) <= 90 &&
    Math.abs(position.lng) <= 180
  ) {
    return position;
  }
  throw new Refusal('not_a_position', { field });
}
