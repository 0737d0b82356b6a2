import {groupBy} from 'es-toolkit/array';
import {useState, type ReactNode} from 'react';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {OptionSheet} from '../../../components/overlays/OptionSheet';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {Box} from '../../../models/box';
import type {CalendarDate} from '../../../models/fields';

interface ReadyDateCalendarProps {
  month: CalendarDate;
  monthBoxes: Box[];
  onMonthChange: (month: CalendarDate) => void;
  onBoxSelect: (boxId: string) => void;
}

/** Pressing a date selects its box, through a sheet if the date has several. */
export function ReadyDateCalendar({
  month,
  monthBoxes,
  onMonthChange,
  onBoxSelect,
}: ReadyDateCalendarProps): ReactNode {
  const [sheet, setSheet] = useState({isOpen: false, date: month});
  const boxesByDate = groupBy(monthBoxes, box => box.readyOn);
  const markedDates = new Map(
    Object.entries(boxesByDate).map(([date, boxes]) => [
      date,
      joinDetails(...boxes.map(box => box.cigarName)),
    ]),
  );

  function selectDate(date: CalendarDate): void {
    const [firstBox, ...otherBoxes] = boxesByDate[date] ?? [];
    if (firstBox && otherBoxes.length === 0) {
      onBoxSelect(firstBox.id);
    } else {
      setSheet({isOpen: true, date});
    }
  }

  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={onMonthChange}
        markedDates={markedDates}
        onDatePress={selectDate}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={formatDate(sheet.date, 'longDate')}
        options={(boxesByDate[sheet.date] ?? []).map(box => ({
          value: box.id,
          label: box.cigarName,
          description: joinDetails(box.boxCode, box.location),
        }))}
        value=""
        onChange={onBoxSelect}
        onClose={() => setSheet({...sheet, isOpen: false})}
      />
    </>
  );
}
