import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {IconName} from '../../../components/icons';
import {useAnnouncement} from '../../../hooks/app/useAnnouncement';
import {useGatherings} from '../../../hooks/gatherings/useGatherings';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {CheckInResult} from '../../../models/callables/checkIn';
import {formatSeat} from '../checkInLabels';

interface ScanMessageProps {
  icon: IconName;
  overline: string;
  title: string;
  subtitle?: string;
  caption?: string;
}

export function ScanMessage({
  icon,
  overline,
  title,
  subtitle,
  caption,
}: ScanMessageProps): ReactNode {
  useAnnouncement(joinDetails(overline, title, subtitle, caption));

  return (
    <View accessible className="items-center gap-1">
      <Icon name={icon} size={56} isFilled />
      <AppText variant="overline" className="pt-1 text-center">
        {overline}
      </AppText>
      <AppText variant="title" numberOfLines={3} className="text-center">
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="heading"
          maxFontSizeMultiplier={1.4}
          className="text-center">
          {subtitle}
        </AppText>
      ) : null}
      {caption ? (
        <AppText variant="caption" className="text-center">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

export function ScanResult({result}: {result: CheckInResult}): ReactNode {
  const {t} = useTranslation('checkIn');
  const gatherings = useGatherings().documents;
  const outcome = t(`outcome.${result.outcome}`);
  const refusalProps = {
    icon: 'closeCircle',
    overline: t('scan.refused'),
    title: outcome,
  } as const;

  if (result.outcome === 'unknownPass') {
    return <ScanMessage {...refusalProps} caption={t('scan.unknownPass')} />;
  }
  const {displayName} = result.member;
  const seat = formatSeat(result.member);
  const identity = joinDetails(displayName, seat);

  switch (result.outcome) {
    case 'checkedIn':
      return (
        <ScanMessage
          icon="checkCircle"
          overline={joinDetails(
            outcome,
            formatDate(result.checkedInAt, 'time'),
          )}
          title={displayName}
          subtitle={seat}
        />
      );
    case 'alreadyCheckedIn':
      return (
        <ScanMessage
          icon="warning"
          overline={t('scan.firstScan', {
            time: formatDate(result.checkedInAt, 'time'),
          })}
          title={outcome}
          subtitle={identity}
        />
      );
    case 'otherGathering': {
      const title = gatherings.find(
        ({id}) => id === result.passGatheringId,
      )?.title;
      return (
        <ScanMessage
          {...refusalProps}
          subtitle={identity}
          caption={title && t('scan.passFor', {title})}
        />
      );
    }
    case 'notGoing':
    case 'suspended':
      return <ScanMessage {...refusalProps} subtitle={identity} />;
  }
}
