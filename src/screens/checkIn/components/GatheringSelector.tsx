import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {OptionSheet} from '../../../components/overlays/OptionSheet';
import {countConfirmedSeats} from '../../../domain/gatherings/attendanceCounts';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {joinDetails} from '../../../i18n/formatting';
import {formatStartAndVenue} from '../../gatherings/gatheringLabels';

interface GatheringSelectorProps {
  summaries: GatheringSummary[];
  selectedSummary: GatheringSummary;
  onSelect: (gatheringId: string) => void;
}

export function GatheringSelector({
  summaries,
  selectedSummary,
  onSelect,
}: GatheringSelectorProps): ReactNode {
  const {t} = useTranslation('checkIn');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {id, title} = selectedSummary.gathering;
  const progress = t('progress', {
    checkedInCount: selectedSummary.counts.checkedInCount,
    confirmedCount: countConfirmedSeats(selectedSummary.counts),
  });
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('changeGathering', {
          description: joinDetails(title, progress),
        })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-touch max-w-full flex-row items-center gap-2 self-center rounded-full border border-border bg-surface px-4 active:opacity-70">
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink">
          {title}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={1.3}
          className="shrink-0">
          {progress}
        </AppText>
        <Icon name="chevronDown" size={14} />
      </Pressable>
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('gathering')}
        options={summaries.map(({gathering}) => ({
          value: gathering.id,
          label: gathering.title,
          description: formatStartAndVenue(gathering),
        }))}
        value={id}
        onChange={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
