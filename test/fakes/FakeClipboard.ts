import type { Clipboard } from "../../src/adapters/Clipboard";

export class FakeClipboard implements Clipboard {
  text = "";

  async getText(): Promise<string> {
    return this.text;
  }
}
