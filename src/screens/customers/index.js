export const customersArea = {};
