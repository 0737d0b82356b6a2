import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Collapsible from 'react-native-collapsible';
import {useReducedMotion} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DisclosureHeading} from '../../../components/DisclosureHeading';
import {ANIMATION_DURATION_MS} from '../../../constants/theme';
import {isMultiDay} from '../../../domain/gatherings/schedule';
import {useAddToCalendar} from '../../../hooks/gatherings/useAddToCalendar';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {AgendaItem, Gathering} from '../../../models/gathering';
import {formatDuration} from '../gatheringLabels';

function AgendaRow({
  item: {title, startsAt, endsAt},
  isDateShown,
}: {
  item: AgendaItem;
  isDateShown: boolean;
}): ReactNode {
  return (
    <View accessible className="flex-row items-center pb-3">
      <AppText variant="heading" className="min-w-16 pr-2">
        {formatDate(startsAt, 'time')}
      </AppText>
      <View className="flex-1 border-l border-border pl-3.5">
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="caption">
          {joinDetails(
            isDateShown ? formatDate(startsAt, 'weekdayDate') : null,
            endsAt > startsAt ? formatDuration(endsAt - startsAt) : null,
          )}
        </AppText>
      </View>
    </View>
  );
}

interface AgendaCardProps {
  gathering: Gathering;
  canAddToCalendar: boolean;
}

export function AgendaCard({
  gathering,
  canAddToCalendar,
}: AgendaCardProps): ReactNode {
  const {t} = useTranslation('gatherings');
  const [isExpanded, setIsExpanded] = useState(false);
  const hasAgenda = gathering.agenda.length > 0;
  const isMotionReduced = useReducedMotion();
  const calendarAction = useAddToCalendar(gathering);

  // Collapsible keeps a height of 0 if it mounts expanded.
  useEffect(() => setIsExpanded(hasAgenda), [hasAgenda]);

  const calendarButton = canAddToCalendar && (
    <Button
      isCompact
      variant="outlined"
      icon="calendarAdd"
      label={t('calendar.add')}
      isBusy={calendarAction.isRunning}
      onPress={calendarAction.run}
    />
  );

  if (!hasAgenda) {
    return calendarButton;
  }
  return (
    <Card className="gap-3">
      <View className="-my-3">
        <DisclosureHeading
          title={t('detail.agenda')}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
        <Collapsible
          collapsed={!isExpanded}
          duration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}>
          <View aria-hidden={!isExpanded}>
            {gathering.agenda.map(item => (
              <AgendaRow
                key={item.id}
                item={item}
                isDateShown={isMultiDay(gathering)}
              />
            ))}
          </View>
        </Collapsible>
      </View>
      {calendarButton}
    </Card>
  );
}
