import type { SharedText } from "@/src/lib/platform/shared-text";

export class FakeSharedText implements SharedText {
  constructor(public text = "") {}

  consumeText(): string {
    const { text } = this;
    this.text = "";
    return text;
  }
}
