export class FakeSmsSender {
  constructor(inbox) {
    this.inbox = inbox;
  }

  async sendSms({ to, text }) {
    this.inbox.addMessage({ channel: 'SMS', to, text });
  }
}
