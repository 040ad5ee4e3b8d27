import type { MailComposer, MailMessage } from "@/lib/services";

export class FakeMailComposer implements MailComposer {
  hasAccount = true;
  messages: MailMessage[] = [];

  async isAvailable() {
    return this.hasAccount;
  }

  async composeMessage(message: MailMessage) {
    this.messages.push(message);
  }
}
