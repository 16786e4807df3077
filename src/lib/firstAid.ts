// The server embeds the same file.
import firstAid from '../../server/internal/assistant/firstaid/first_aid.json';

export interface Situation {
  id: string;
  title: string;
  sections: { title: string; steps: string[] }[];
}

/** The steps that apply to every emergency. */
export const FIRST_STEPS: readonly string[] = firstAid.firstSteps;

export const SITUATIONS: readonly Situation[] = firstAid.situations;

export function findSituation(id: string): Situation | undefined {
  return SITUATIONS.find((situation) => situation.id === id);
}
