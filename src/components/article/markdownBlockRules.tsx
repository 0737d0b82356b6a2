import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {
  ASTNode,
  RenderFunction,
  RenderRules,
} from 'react-native-markdown-display';
import {AppText} from '../AppText';
import {MarkdownImage} from './MarkdownImage';

function createViewRule(className: string): RenderFunction {
  return (node, children) => (
    <View key={node.key} className={className}>
      {children}
    </View>
  );
}

function renderListItem(
  node: ASTNode,
  children: ReactNode[],
  [list]: ASTNode[],
): ReactNode {
  const itemNumber = Number(list?.attributes.start ?? 1) + node.index;
  return (
    <View key={node.key} className="flex-row gap-2">
      <AppText variant="reader" color="textSecondary" className="min-w-4">
        {list?.type === 'ordered_list' ? `${itemNumber}.` : '•'}
      </AppText>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  );
}

function renderCodeBlock(node: ASTNode): ReactNode {
  return (
    <View key={node.key} className="rounded-field bg-surface-muted px-4 py-3">
      <AppText variant="bodyMedium">{node.content.trimEnd()}</AppText>
    </View>
  );
}

function renderImage(
  node: ASTNode,
  _children: ReactNode[],
  parents: ASTNode[],
): ReactNode {
  const enclosingLink = parents.find(parent => parent.type === 'blocklink');
  return (
    <MarkdownImage
      key={node.key}
      url={enclosingLink?.attributes.href ?? node.attributes.src}
      description={node.attributes.alt}
    />
  );
}

export const MARKDOWN_BLOCK_RULES: RenderRules = {
  body: createViewRule('gap-4'),
  paragraph: createViewRule(''),
  heading1: createViewRule('pt-3'),
  heading2: createViewRule('pt-2'),
  heading3: createViewRule('pt-1'),
  heading4: createViewRule(''),
  heading5: createViewRule(''),
  heading6: createViewRule(''),
  blockquote: createViewRule(
    'my-1 gap-3 border-l-2 border-primary py-0.5 pl-4',
  ),
  hr: createViewRule('my-3 h-px w-16 self-center bg-primary'),
  bullet_list: createViewRule('gap-2'),
  ordered_list: createViewRule('gap-2'),
  list_item: renderListItem,
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  image: renderImage,
  blocklink: createViewRule('gap-2'),
};
