export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail was not accepted, and the queue then tries again. */
  send(mail: Mail): Promise<void>;
}
