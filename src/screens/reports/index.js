export const reportsArea = {};
