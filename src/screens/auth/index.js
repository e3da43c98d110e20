export const authArea = {};
