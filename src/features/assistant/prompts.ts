export const GENERAL_PROMPTS = [
  'What am I missing for my next outing?',
  'Is any of my gear expired?',
  'How do I start hiking?',
  'When should we rope up on a glacier?',
  'How do I avoid altitude sickness?',
];

export function listSummitPrompts(summitName: string): string[] {
  return [
    `How hard is ${summitName}?`,
    `What gear do I need for ${summitName}?`,
    `Where do I find current conditions for ${summitName}?`,
  ];
}
