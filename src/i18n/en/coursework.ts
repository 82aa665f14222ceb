export const coursework = {};
