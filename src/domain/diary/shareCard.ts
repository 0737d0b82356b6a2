import {countCodePoints} from '../../models/fields';
import type {Tasting} from '../../models/tasting';

export const SHARE_CARD_SIZE = {widthPx: 1080, heightPx: 1350};
/** Font sizes and spacing are given for a card of this width, and scale with it. */
export const SHARE_CARD_LAYOUT_WIDTH = 360;

const MAX_FLAVOUR_COUNT = 8;

interface TextFit {
  fontSize: number;
  maxLineCount: number;
}

export interface FittedText extends TextFit {
  text: string;
}

/** All that the card shows. It has no field that identifies the member, the place or the date. */
export interface ShareCardContent {
  name: FittedText;
  line: FittedText | null;
  rating: number;
  flavours: string[];
  omittedFlavourCount: number;
}

interface TextScale {
  steps: (TextFit & {maxLength: number})[];
  smallest: TextFit;
}

const NAME_SCALE: TextScale = {
  steps: [
    {maxLength: 18, fontSize: 33, maxLineCount: 2},
    {maxLength: 40, fontSize: 27, maxLineCount: 3},
    {maxLength: 70, fontSize: 21, maxLineCount: 4},
  ],
  smallest: {fontSize: 17, maxLineCount: 5},
};
const LINE_SCALE: TextScale = {
  steps: [
    {maxLength: 50, fontSize: 21, maxLineCount: 3},
    {maxLength: 90, fontSize: 18, maxLineCount: 4},
  ],
  smallest: {fontSize: 15, maxLineCount: 5},
};

function fitText(rawText: string, scale: TextScale): FittedText {
  const text = rawText.replace(/\s+/g, ' ');
  const length = countCodePoints(text);
  const {fontSize, maxLineCount} =
    scale.steps.find(step => length <= step.maxLength) ?? scale.smallest;
  return {text, fontSize, maxLineCount};
}

export function buildShareCardContent({
  cigarName,
  line,
  rating,
  flavours,
}: Tasting): ShareCardContent {
  return {
    name: fitText(cigarName, NAME_SCALE),
    line: line === '' ? null : fitText(line, LINE_SCALE),
    rating,
    flavours: flavours.slice(0, MAX_FLAVOUR_COUNT),
    omittedFlavourCount: Math.max(flavours.length - MAX_FLAVOUR_COUNT, 0),
  };
}
