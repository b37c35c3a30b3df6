/** Only reminders ask for a time, and the web has none. */
export const TimeRow = () => null;
