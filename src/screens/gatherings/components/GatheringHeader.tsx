import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {GuillochePattern} from '../../../components/drawings/GuillochePattern';
import {IconButton} from '../../../components/IconButton';
import {StackHeader} from '../../../components/layout/StackHeader';
import {ThemeScope} from '../../../components/ThemeScope';
import {HERO_GRADIENT} from '../../../constants/theme';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import {useDetailSeparator} from '../../../hooks/app/useDetailSeparator';
import {useMember} from '../../../hooks/session/useSession';
import {formatAvailability, formatSchedule} from '../gatheringLabels';

// The bar is fixed and the banner scrolls under it. Each draws its part of one pattern.
const PATTERN_SIZE = 420;
const PATTERN_HEIGHT_IN_BAR = 196;
const BACKGROUND_STYLE = {backgroundColor: HERO_GRADIENT.end};
const LONG_TITLE_LENGTH = 40;

function HeaderPattern(offset: {top: number} | {bottom: number}): ReactNode {
  return (
    <View className="absolute -right-52 opacity-80" style={offset}>
      <GuillochePattern size={PATTERN_SIZE} />
    </View>
  );
}

export function GatheringHeaderBar({
  gatheringId,
}: {
  gatheringId: string;
}): ReactNode {
  const {t} = useTranslation('checkIn');
  const {navigate} = useNavigation();
  const isStaff = useMember().role === 'staff';
  return (
    <ThemeScope
      scheme="dark"
      className="overflow-hidden"
      style={BACKGROUND_STYLE}>
      <HeaderPattern bottom={PATTERN_HEIGHT_IN_BAR - PATTERN_SIZE} />
      <StackHeader
        action={
          isStaff && (
            <IconButton
              icon="people"
              label={t('attendees.title')}
              onPress={() => navigate('AttendeeList', {gatheringId})}
            />
          )
        }
      />
    </ThemeScope>
  );
}

export function GatheringBanner({
  summary,
}: {
  summary: GatheringSummary;
}): ReactNode {
  const now = useCurrentMinute();
  const separator = useDetailSeparator();
  const {title} = summary.gathering;
  return (
    <ThemeScope scheme="dark" className="-mx-5 -mt-2 pb-1">
      {/* Fills the gap that opens below the bar when iOS bounces the scroll view. */}
      <View
        className="absolute inset-x-0 -top-96 h-96"
        style={BACKGROUND_STYLE}
      />
      <View
        className="gap-1 overflow-hidden rounded-b-sheet border-b border-surface-muted px-5 pb-6 pt-4"
        style={BACKGROUND_STYLE}>
        <HeaderPattern top={-PATTERN_HEIGHT_IN_BAR} />
        <AppText variant="overline">
          {formatSchedule(summary.gathering, now, separator)}
        </AppText>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'}>
          {title}
        </AppText>
        <AppText variant="caption">{formatAvailability(summary)}</AppText>
      </View>
    </ThemeScope>
  );
}
