import {
  MarkdownIt,
  stringToTokens,
  tokensToAST,
  type ASTNode,
} from 'react-native-markdown-display';
import {convertHtmlTags} from '../../domain/articles/htmlTags';

// More characters than LetterCard displays.
const EXCERPT_SOURCE_LENGTH = 800;

export const markdownParser = MarkdownIt({
  typographer: true,
  linkify: true,
}).disable([
  // Turns "(c)" into a copyright sign.
  'replacements',
  // Turns an indented paragraph into a code block.
  'code',
  // Turns the paragraph above "---" into a heading.
  'lheading',
]);

export function extractText(node: ASTNode): string {
  if (['softbreak', 'hardbreak', 'image'].includes(node.type)) {
    return ' ';
  }
  return node.children.length > 0
    ? node.children.map(extractText).join('')
    : node.content;
}

/** Returns the opening paragraphs of `body` as one line of plain text. */
export function extractExcerpt(body: string): string {
  const markdown = convertHtmlTags(body).slice(0, EXCERPT_SOURCE_LENGTH);
  return tokensToAST(stringToTokens(markdown, markdownParser))
    .filter(node => node.type === 'paragraph')
    .map(extractText)
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}
