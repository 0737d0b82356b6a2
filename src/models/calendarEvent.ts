/** An event in the phone's calendar. Instants are in milliseconds, at whole seconds. */
export interface CalendarEvent {
  title: string;
  startsAt: number;
  endsAt: number;
  location: string;
  notes: string;
}

export interface SavedCalendarEvent extends CalendarEvent {
  id: string;
}
