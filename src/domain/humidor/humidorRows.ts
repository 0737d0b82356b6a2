import {partition} from 'es-toolkit/array/partition';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {Box} from '../../models/box';
import type {CalendarDate} from '../../models/fields';
import {memoizeByIdentity} from '../memoizeByIdentity';
import {normalizeSearchText} from '../search';
import {isBoxReady, type InventoryItem} from './stock';

export interface BoxRow {
  type: 'box' | 'finishedBox';
  key: string;
  item: InventoryItem;
  isFirst: boolean;
  isLast: boolean;
}

export type HumidorRow =
  | BoxRow
  | {type: 'line'; key: string; line: string; boxCount: number; stock: number}
  | {type: 'finishedHeading'; key: string; boxCount: number};

export interface HumidorTotals {
  cigarCount: number;
  boxCount: number;
  readyBoxCount: number;
}

const getNormalizedNames = memoizeByIdentity((box: Box) => ({
  line: normalizeSearchText(box.line),
  cigarName: normalizeSearchText(box.cigarName),
}));

const getSearchFields = memoizeByIdentity((box: Box) => {
  const {line, cigarName} = getNormalizedNames(box);
  const location = normalizeSearchText(box.location);
  const code = normalizeSearchText([box.boxCode, box.decoded.year].join(' '));
  return {
    location,
    names: `${line} ${cigarName} ${location}`,
    codeWords: code.split(' '),
  };
});

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareItems(first: InventoryItem, second: InventoryItem): number {
  return (
    compareText(
      getNormalizedNames(first.box).cigarName,
      getNormalizedNames(second.box).cigarName,
    ) || compareText(first.box.readyOn, second.box.readyOn)
  );
}

/** Returns the groups in alphabetical order, with boxes that have no line last. */
function groupByLine(items: InventoryItem[]): [string, InventoryItem[]][] {
  const itemsByLine = new Map<string, InventoryItem[]>();
  for (const item of items) {
    const {line} = getNormalizedNames(item.box);
    const lineItems = itemsByLine.get(line) ?? [];
    lineItems.push(item);
    itemsByLine.set(line, lineItems);
  }
  return Array.from(itemsByLine).sort(
    ([first], [second]) =>
      Number(first === '') - Number(second === '') ||
      compareText(first, second),
  );
}

function buildBoxRows(type: BoxRow['type'], items: InventoryItem[]): BoxRow[] {
  return [...items].sort(compareItems).map((item, index) => ({
    type,
    key: item.box.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** A query that is a whole location, such as "Drawer 2", does not match a "No. 2" in Drawer 1. */
export function searchInventory(
  inventory: InventoryItem[],
  query: string,
): InventoryItem[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return inventory;
  }
  const queryWords = normalizedQuery.split(' ');
  const matches = inventory.filter(({box}) => {
    const {names, codeWords} = getSearchFields(box);
    // The code matches by whole words, or the 2 of "No. 2" would match every year.
    return queryWords.every(
      word => names.includes(word) || codeWords.includes(word),
    );
  });
  const locationMatches = matches.filter(
    ({box}) =>
      queryWords.length > 1 &&
      getSearchFields(box).location === normalizedQuery,
  );
  return locationMatches.length > 0 ? locationMatches : matches;
}

/** Groups boxes by line. Finished boxes come last; a box that needs a recount is not finished. */
export function buildHumidorRows(
  inventory: InventoryItem[],
  areFinishedBoxesShown: boolean,
): HumidorRow[] {
  const [activeItems, finishedItems] = partition(
    inventory,
    item => item.stock > 0 || item.isRecountNeeded,
  );
  const rows = groupByLine(activeItems).flatMap(
    ([normalizedLine, items]): HumidorRow[] => [
      {
        type: 'line',
        key: `line/${normalizedLine}`,
        line: items[0]?.box.line ?? '',
        boxCount: items.length,
        stock: sumBy(items, item => item.stock),
      },
      ...buildBoxRows('box', items),
    ],
  );
  if (finishedItems.length === 0) {
    return rows;
  }
  return [
    ...rows,
    {type: 'finishedHeading', key: 'finished', boxCount: finishedItems.length},
    ...buildBoxRows('finishedBox', areFinishedBoxesShown ? finishedItems : []),
  ];
}

/** Counts only boxes in stock. */
export function calculateHumidorTotals(
  inventory: InventoryItem[],
  today: CalendarDate,
): HumidorTotals {
  const items = inventory.filter(item => item.stock > 0);
  return {
    cigarCount: sumBy(items, item => item.stock),
    boxCount: items.length,
    readyBoxCount: items.filter(item => isBoxReady(item.box, today)).length,
  };
}
