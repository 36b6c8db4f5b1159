export const phoneLock = undefined;
