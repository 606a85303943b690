export const pushContract = {};
