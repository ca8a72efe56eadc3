import { serverEventSchema, type ServerEvent } from '@crowd/core';

/** Stands in for a WebSocket, and lets a test play the server with the contract's own events. */
export class FakeSocket {
  onopen = null;
  onmessage = null;
  onclose = null;
  sent = [];
  closed = false;

  send(text) {
    this.sent.push(JSON.parse(text));
  }

  close() {
    this.closed = true;
  }

  accept() {
    this.onopen?.();
  }

  emit(event: ServerEvent) {
    this.emitText(JSON.stringify(serverEventSchema.parse(event)));
  }

  emitText(data) {
    this.onmessage?.({ data });
  }

  drop(code = 1006) {
    this.closed = true;
    this.onclose?.({ code });
  }
}
