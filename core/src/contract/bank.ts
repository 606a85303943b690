export const bankContract = {};
