const CODE_LENGTH = 8;
const GROUP_LENGTH = 4;

/** Returns the code in typed or pasted `text`: its first eight letters and digits, in upper case. */
export const parseCode = (text) =>
  text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);

/** "K7QM 4XTD". A code of at most one group has no space, so that deleting a character always works. */
export const formatCode = (code) => `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`.trim();

export const CODE_RULES = {
  validate: (code) => code.length === CODE_LENGTH || `Enter all ${CODE_LENGTH} characters of the code.`,
};
