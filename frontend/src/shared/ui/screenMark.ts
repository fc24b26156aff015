export const screenMark = {};
