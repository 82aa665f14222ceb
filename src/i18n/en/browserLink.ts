export const browserLink = {};
