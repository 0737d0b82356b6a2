import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface DisclosureHeadingProps {
  title: string;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The heading of a section that the member can collapse. */
export function DisclosureHeading({
  title,
  isExpanded,
  onToggle,
}: DisclosureHeadingProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="min-h-touch flex-row items-center gap-3 active:opacity-60">
      <AppText variant="overline" className="flex-1">
        {title}
      </AppText>
      <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} />
    </Pressable>
  );
}
