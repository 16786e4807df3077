import { formatSchedule } from './schedule';
import type { Outing } from './types';

const GROUP_LENGTH = 5;

/** Returns "ABCDE-FGHJK". */
export function formatInvitationCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** The link opens the app where it is installed, and otherwise a page of the server at `serverUrl`. */
export function formatInvitation(outing: Outing, code: string, serverUrl: string): string {
  return [
    `Join me on ${outing.summit.name}: ${formatSchedule(outing)}.`,
    `${serverUrl}/invitation/${code}`,
    `Or open Outings in Firnline and enter the code ${formatInvitationCode(code)}.`,
  ].join('\n\n');
}

/** Returns the code in a pasted link or invitation, or else `text` itself. */
export function extractInvitationCode(text: string): string {
  return /invitation\/(\w+)/.exec(text)?.[1] ?? text;
}
