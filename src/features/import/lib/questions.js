/** The question whether the first row is a header belongs to the columns; the others to the values. */
export const isAboutColumns = (question) => question.parameter === 'firstRow';

export const isOpen = (question) => question.answer === undefined;
