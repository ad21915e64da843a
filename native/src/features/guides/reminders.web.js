// A closed browser tab cannot remind anyone, so there the calendar file carries the reminders.
export const reminders = null;
