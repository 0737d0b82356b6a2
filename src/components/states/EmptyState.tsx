import type {ReactNode} from 'react';
import {View} from 'react-native';
import {HERO_GRADIENT} from '../../constants/theme';
import {AppText} from '../AppText';
import {CigarIllustration} from '../drawings/CigarIllustration';
import {GuillochePattern} from '../drawings/GuillochePattern';
import {Icon} from '../Icon';
import type {IconName} from '../icons';
import {ThemeScope} from '../ThemeScope';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Drawn in a medallion. Without it, the drawing is a cigar. */
  icon?: IconName;
  /** The action that fills or retries the screen. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 py-4">
      {icon ? (
        <ThemeScope
          scheme="dark"
          className="mb-2 h-32 w-32 items-center justify-center overflow-hidden rounded-full border border-border"
          style={{backgroundColor: HERO_GRADIENT.end}}>
          <GuillochePattern size={170}>
            <Icon name={icon} size={32} />
          </GuillochePattern>
        </ThemeScope>
      ) : (
        <View className="-rotate-12 py-8">
          <CigarIllustration width={216} lengthMm={150} />
        </View>
      )}
      <AppText variant="title" role="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="max-w-[280px] text-center">
        {message}
      </AppText>
      {children && <View className="gap-3 self-stretch pt-3">{children}</View>}
    </View>
  );
}
