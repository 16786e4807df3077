export const GENERAL_PROMPTS = [
  'What gear do I need for an alpine climb?',
  'When should we rope up on a glacier?',
  'How do I read an avalanche bulletin?',
  'How do I avoid altitude sickness?',
];

export function listSummitPrompts(summitName: string): string[] {
  return [
    `How hard is ${summitName}?`,
    `What gear do I need for ${summitName}?`,
    `Where do I find current conditions for ${summitName}?`,
  ];
}
