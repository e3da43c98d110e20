export const importArea = {};
