import {Text} from 'react-native';
import {
  hasParents,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import {FONT_FAMILIES, type TextVariant} from '../../constants/theme';
import {AppText} from '../AppText';
import {MarkdownLink} from './MarkdownLink';

function isInHeading(parents: ASTNode[]): boolean {
  return parents.some(parent => parent.type.startsWith('heading'));
}

function isInSerifText(parents: ASTNode[]): boolean {
  return isInHeading(parents) || hasParents(parents, 'blockquote');
}

function getTextVariant(parents: ASTNode[]): TextVariant {
  if (isInHeading(parents)) {
    return hasParents(parents, 'heading1') ? 'title' : 'heading';
  }
  if (hasParents(parents, 'table')) {
    return hasParents(parents, 'th') ? 'overline' : 'body';
  }
  return hasParents(parents, 'blockquote') ? 'quotation' : 'reader';
}

/** Each run of text is one AppText, whose style the nested spans inherit. */
export const MARKDOWN_TEXT_RULES: RenderRules = {
  textgroup: (node, children, parents) => (
    <AppText
      key={node.key}
      variant={getTextVariant(parents)}
      role={isInHeading(parents) ? 'heading' : undefined}>
      {children}
    </AppText>
  ),
  text: node => node.content,
  // Outside a span, the parser has already started a new text group at the break.
  hardbreak: (_node, _children, parents) =>
    hasParents(parents, 'textgroup') ? '\n' : null,
  // The serif has no bold weight.
  strong: (node, children, parents) => (
    <Text
      key={node.key}
      style={!isInSerifText(parents) && {fontFamily: FONT_FAMILIES.semiBold}}>
      {children}
    </Text>
  ),
  em: (node, children, parents) => (
    <Text
      key={node.key}
      style={{
        fontFamily: isInSerifText(parents)
          ? FONT_FAMILIES.serifItalic
          : FONT_FAMILIES.italic,
      }}>
      {children}
    </Text>
  ),
  code_inline: node => (
    <Text
      key={node.key}
      className="bg-surface-muted"
      style={{fontFamily: FONT_FAMILIES.medium}}>
      {node.content}
    </Text>
  ),
  link: (node, children) => (
    <MarkdownLink key={node.key} url={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
};
