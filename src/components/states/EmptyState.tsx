import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {HERO_GRADIENT} from '../../constants/theme';
import {AppText} from '../AppText';
import {CigarIllustration} from '../drawings/CigarIllustration';
import {GuillochePattern} from '../drawings/GuillochePattern';
import {Icon} from '../Icon';
import type {IconName} from '../icons';
import {ThemeScope} from '../ThemeScope';

// Below this window height, a smaller medallion keeps the action in view.
const MIN_REGULAR_HEIGHT = 640;
const MAX_MESSAGE_WIDTH = 280;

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
  const {height, fontScale} = useWindowDimensions();
  const isShortWindow = height < MIN_REGULAR_HEIGHT;
  return (
    <View className="grow items-center justify-center gap-3 py-4">
      {icon ? (
        <ThemeScope
          scheme="dark"
          className={`items-center justify-center overflow-hidden rounded-full border border-border ${isShortWindow ? 'h-24 w-24' : 'mb-2 h-32 w-32'}`}
          style={{backgroundColor: HERO_GRADIENT.end}}>
          <GuillochePattern size={isShortWindow ? 136 : 170}>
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
      <AppText
        color="textSecondary"
        className="w-full text-center"
        style={{maxWidth: MAX_MESSAGE_WIDTH * fontScale}}>
        {message}
      </AppText>
      {children && <View className="gap-3 self-stretch pt-3">{children}</View>}
    </View>
  );
}
