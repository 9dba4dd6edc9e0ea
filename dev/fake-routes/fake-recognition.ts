import type { RecognizedImage, RecognizedSpeech } from "@/src/lib/recognition/requests";
import { listWords } from "@/src/lib/text/tokenizer";

import type { FakeRoutes } from "./fake-route";

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;

/** Returns fixed results, which a test may replace. */
export class FakeRecognition {
  imageText = "The router forwards packets.";
  speech: RecognizedSpeech = { transcript: "router", alternatives: ["rotor", "rudder"] };
  handwritingCandidates = ["cell", "call", "ceil", "cells", "cull"];

  readonly routes: FakeRoutes = {
    "/ocr": { post: () => ({ body: buildRecognizedLine(this.imageText) }) },
    "/asr": { post: () => ({ body: this.speech }) },
    "/handwriting": { post: () => ({ body: { candidates: this.handwritingCandidates } }) },
  };
}

function buildRecognizedLine(line: string): RecognizedImage {
  const words = listWords(line).map(({ text, start, end }) => ({
    text,
    start,
    end,
    box: {
      x: start * CHARACTER_WIDTH,
      y: 0,
      width: text.length * CHARACTER_WIDTH,
      height: LINE_HEIGHT,
    },
  }));
  const width = line.length * CHARACTER_WIDTH;
  return { text: line, width, height: LINE_HEIGHT, words, isPartial: false };
}
