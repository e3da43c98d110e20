export const materialsArea = {};
