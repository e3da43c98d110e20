export const calendarArea = {};
