export const commandHelp = {};
