import {createContext, useContext, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {ASTNode, RenderRules} from 'react-native-markdown-display';
import {PAGE_MARGIN} from '../../constants/theme';
import {estimateTableWidth} from '../../domain/articles/tableWidth';
import {AppText} from '../AppText';
import {extractText} from './markdownParser';

/** The column headings of a table whose cells are stacked, or null if it has columns. */
const StackedHeadingsContext = createContext<string[] | null>(null);

interface NodeProps {
  node: ASTNode;
  children: ReactNode[];
}

/** A table that is too wide for the page stacks the cells of each row. */
function Table({node, children: [head, body]}: NodeProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const rows = node.children
    .flatMap(section => section.children)
    .map(row => row.children.map(extractText));
  const [headings = []] = rows;
  const isStacked =
    estimateTableWidth(rows, fontScale) > width - 2 * PAGE_MARGIN;
  return (
    <StackedHeadingsContext value={isStacked ? headings : null}>
      <View className="mb-1">
        {!isStacked && head}
        {body}
      </View>
    </StackedHeadingsContext>
  );
}

function TableRow({children}: {children: ReactNode}): ReactNode {
  const isStacked = useContext(StackedHeadingsContext) !== null;
  return (
    <View
      className={`border-b border-border ${isStacked ? 'gap-1 py-3' : 'flex-row gap-3 py-2.5'}`}>
      {children}
    </View>
  );
}

function TableCell({node, children}: NodeProps): ReactNode {
  const headings = useContext(StackedHeadingsContext);
  if (!headings) {
    return <View className="flex-1">{children}</View>;
  }
  if (extractText(node) === '') {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4">
      <AppText variant="overline" className="max-w-full">
        {headings[node.index]}
      </AppText>
      <View className="max-w-full">{children}</View>
    </View>
  );
}

function renderCell(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <TableCell key={node.key} node={node}>
      {children}
    </TableCell>
  );
}

export const MARKDOWN_TABLE_RULES: RenderRules = {
  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  tr: (node, children) => <TableRow key={node.key}>{children}</TableRow>,
  th: renderCell,
  td: renderCell,
};
