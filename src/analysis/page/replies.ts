/** Pairs numbered questions with the replies that come back in any order. */
export class Replies<Reply> {
  private nextId = 0;
  private readonly waiting = new Map<number, (reply: Reply) => void>();

  ask(send: (id: number) => void): Promise<Reply> {
    return new Promise((resolve) => {
      const id = this.nextId++;
      this.waiting.set(id, resolve);
      send(id);
    });
  }

  answer(id: number, reply: Reply): void {
    this.waiting.get(id)?.(reply);
    this.waiting.delete(id);
  }
}
