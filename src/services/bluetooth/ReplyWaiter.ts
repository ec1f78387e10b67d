/** Lets a request wait for a notification that a separate listener receives. */
export class ReplyWaiter {
  private resolvers: (() => void)[] = [];

  /** Resolves at the next `notifyReply`. */
  waitForReply(): Promise<void> {
    return new Promise(resolve => this.resolvers.push(resolve));
  }

  notifyReply(): void {
    this.resolvers.splice(0).forEach(resolve => resolve());
  }
}
