export interface AnswerBlock {
  type: 'advice' | 'heading' | 'listItem' | 'paragraph';
  text: string;
}

/** Splits an answer's Markdown into one block per line. The first line is the forecast advice. */
export function parseAnswerBlocks(markdown: string): AnswerBlock[] {
  const lines = markdown.split('\n').filter((line) => line.trim() !== '');
  return lines.map((line, index) => {
    if (index === 0) return { type: 'advice', text: line };
    if (line.startsWith('# ')) return { type: 'heading', text: line.slice(2) };
    if (line.startsWith('- ')) return { type: 'listItem', text: line.slice(2) };
    return { type: 'paragraph', text: line };
  });
}
