/** Delivers a sign-in code. Rejects when the provider does not accept the message. */
export interface CodeSender {
  send(phone: string, code: string): Promise<void>;
}
