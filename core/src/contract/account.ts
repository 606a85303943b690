export const accountContract = {};
