/** The path at which the preview server lists caught mail, newest first. */
export const CAUGHT_MAIL_PATH = '/caught-mail';

export type CaughtMail = {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The URLs in the plain-text part. */
  links: string[];
};
