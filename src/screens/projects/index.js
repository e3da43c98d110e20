export const projectsArea = {};
