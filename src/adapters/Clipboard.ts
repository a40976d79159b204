export interface Clipboard {
  getText(): Promise<string>;
}
