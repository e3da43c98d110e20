export const leaveArea = {};
