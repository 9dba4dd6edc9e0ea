/** The engines that the server runs. `task` is the translation key of the description. */
export const ENGINES = [
  {
    task: "translation",
    title: "Argos Translate · OPUS-MT",
    licence: "MIT · CC BY 4.0",
    url: "https://github.com/argosopentech/argos-translate",
  },
  {
    task: "tagging",
    title: "HanTa",
    licence: "LGPL-3.0-or-later",
    url: "https://github.com/wartaal/HanTa",
  },
  {
    task: "textRecognition",
    title: "RapidOCR · PP-OCR",
    licence: "Apache-2.0",
    url: "https://github.com/RapidAI/RapidOCR",
  },
  {
    task: "speechRecognition",
    title: "PocketSphinx",
    licence: "BSD-2-Clause",
    url: "https://github.com/cmusphinx/pocketsphinx",
  },
  {
    task: "speechSynthesis",
    title: "NanoTTS · SVOX Pico",
    licence: "Apache-2.0",
    url: "https://github.com/gmn/nanotts",
  },
] as const;
