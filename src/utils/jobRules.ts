export const MAX_JOB_TEXT_LENGTH = 1000;
