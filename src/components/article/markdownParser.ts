import {
  MarkdownIt,
  stringToTokens,
  tokensToAST,
  type ASTNode,
} from 'react-native-markdown-display';

// More than a card can show.
const EXCERPT_SOURCE_LENGTH = 800;

// The "replacements" rule would turn "(c)" into a copyright sign.
export const markdownParser = MarkdownIt({
  typographer: true,
  linkify: true,
}).disable('replacements');

function extractText(node: ASTNode): string {
  if (node.type === 'softbreak' || node.type === 'hardbreak') {
    return ' ';
  }
  return node.children.length > 0
    ? node.children.map(extractText).join('')
    : node.content;
}

/** Returns the opening paragraphs of `markdown` as one line of plain text. */
export function extractExcerpt(markdown: string): string {
  return tokensToAST(
    stringToTokens(markdown.slice(0, EXCERPT_SOURCE_LENGTH), markdownParser),
  )
    .filter(node => node.type === 'paragraph')
    .map(extractText)
    .join(' ');
}
