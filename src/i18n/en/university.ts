export const university = {};
