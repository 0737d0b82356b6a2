import {useState, type ReactNode} from 'react';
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
      <AppText
        variant="heading"
        maxFontSizeMultiplier={1.25}
        className="w-[70px]">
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

function Agenda({gathering}: {gathering: Gathering}): ReactNode {
  const {t} = useTranslation('gatherings');
  const isMotionReduced = useReducedMotion();
  const [isExpanded, setIsExpanded] = useState(true);
  const [hasToggled, setHasToggled] = useState(false);

  function toggleAgenda(): void {
    setIsExpanded(!isExpanded);
    setHasToggled(true);
  }

  const rows = gathering.agenda.map(item => (
    <AgendaRow key={item.id} item={item} isDateShown={isMultiDay(gathering)} />
  ));

  return (
    <View className="-my-3">
      <DisclosureHeading
        title={t('detail.agenda')}
        isExpanded={isExpanded}
        onToggle={toggleAgenda}
      />
      {/* Collapsible keeps a height of 0 if it mounts expanded. */}
      {hasToggled ? (
        <Collapsible
          collapsed={!isExpanded}
          duration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}>
          <View aria-hidden={!isExpanded}>{rows}</View>
        </Collapsible>
      ) : (
        rows
      )}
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
  const calendarAction = useAddToCalendar(gathering);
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

  if (gathering.agenda.length === 0) {
    return calendarButton;
  }
  return (
    <Card className="gap-3">
      <Agenda gathering={gathering} />
      {calendarButton}
    </Card>
  );
}
