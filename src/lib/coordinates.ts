import type { Coordinates } from './geo';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Degrees with optional minutes and seconds, after `normalizeText` has removed their symbols. */
const ANGLE = String.raw`${NUMBER}(?: ${NUMBER}){0,2}`;
const SEPARATOR = ' ?[,;/]? ?';
const DECIMAL_POINT_DEGREES = String.raw`[-+]?\d+(?:\.\d+)?`;
const DECIMAL_COMMA_DEGREES = String.raw`[-+]?\d+,\d+`;
const MARKED_ANGLE = String.raw`[-+]?\d+ ?° ?${NUMBER} ?'(?: ?${NUMBER} ?")?`;

/** Each has two groups, one for each angle. Two whole numbers need punctuation between them. */
const SIGNED_PATTERNS = [
  String.raw`^(${DECIMAL_POINT_DEGREES})°?(?: ?[;/] ?| ?, )(${DECIMAL_POINT_DEGREES})°?$`,
  String.raw`^([-+]?\d+\.\d+)°?[, ](${DECIMAL_POINT_DEGREES})°?$`,
  String.raw`^([-+]?\d+)°?[, ]([-+]?\d+\.\d+)°?$`,
  String.raw`^(${DECIMAL_COMMA_DEGREES})°?(?: ?[,;/] ?| )(${DECIMAL_COMMA_DEGREES})°?$`,
  String.raw`^(${MARKED_ANGLE})${SEPARATOR}(${MARKED_ANGLE})$`,
].map((pattern) => new RegExp(pattern));
const HEMISPHERE_PATTERNS = [
  String.raw`^(${ANGLE} ?[NSEW])${SEPARATOR}(${ANGLE} ?[NSEW])$`,
  String.raw`^([NSEW] ?${ANGLE})${SEPARATOR}([NSEW] ?${ANGLE})$`,
].map((pattern) => new RegExp(pattern));
/** In order of precedence: a link's marker comes before the center of its view. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate)=(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i,
  /(?:^geo:|\/@)(-?[\d.]+),(-?[\d.]+)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
}

/** Returns signed degrees, or NaN if the minutes or seconds of `angle` are out of range. */
function toDegrees(angle: string): number {
  const parts = (angle.match(new RegExp(NUMBER, 'g')) ?? []).map((part) =>
    Number(part.replace(',', '.')),
  );
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  if (minutes >= 60 || seconds >= 60 || !parts.slice(0, -1).every(Number.isInteger)) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (/[-SW]/.test(angle) ? -1 : 1);
}

function matchAngles(text: string, patterns: RegExp[]): [string, string] | undefined {
  const [, first, second] = patterns.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  return first && second ? [first, second] : undefined;
}

/** Returns the latitude's text and the longitude's, which hemisphere letters may put first. */
function splitAngles(text: string): [string, string] | undefined {
  const normalizedText = normalizeText(text);
  const signedAngles =
    matchAngles(text.trim(), LINK_PATTERNS) ?? matchAngles(normalizedText, SIGNED_PATTERNS);
  if (signedAngles) return signedAngles;
  const bareText = normalizedText.replace(/[°'" ]+/g, ' ').trim();
  const angles = matchAngles(bareText, HEMISPHERE_PATTERNS);
  const lat = angles?.find((angle) => /[NS]/.test(angle));
  const lng = angles?.find((angle) => /[EW]/.test(angle));
  return lat && lng ? [lat, lng] : undefined;
}

/**
 * Reads a typed or pasted position: decimal degrees, degrees with minutes and seconds, a `geo:`
 * URI or a map's link. Returns null for any other text, and for a position off the globe.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const [lat = NaN, lng = NaN] = splitAngles(text)?.map(toDegrees) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
