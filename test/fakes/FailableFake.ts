/** The base of fakes whose operations all fail while `isFailing` is true. */
export abstract class FailableFake {
  isFailing = false;

  protected throwIfFailing(): void {
    if (this.isFailing) throw new Error(`${this.constructor.name}.isFailing is true`);
  }
}
