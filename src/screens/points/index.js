export const pointsArea = {};
