import type {ReactNode} from 'react';

export function AcademyProgressLabel(): ReactNode {
  return null;
}

export function UnreadLetterBadge(): ReactNode {
  return null;
}

export function DeskReplyBadge(): ReactNode {
  return null;
}

export function OpenThreadBadge(): ReactNode {
  return null;
}
