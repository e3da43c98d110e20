export const assetsArea = {};
