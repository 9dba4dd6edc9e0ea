import type { DeviceVoice } from "@/src/lib/platform/audio-output";
import type { Accent } from "@/src/lib/user-data/records";

const LANGUAGE_PATTERNS: Record<Accent, RegExp> = { uk: /^en[-_]GB/i, us: /^en[-_]US/i };

// Android's network voices fail offline, and iOS lists novelty and robotic voices as en-US.
const UNSUITABLE_IDENTIFIER = /-network$|^com\.apple\.(speech\.synthesis|eloquence)\./;

/** Returns the best of `voices` for `accent`, or null. Another accent is never substituted. */
export function selectVoice(voices: readonly DeviceVoice[], accent: Accent): DeviceVoice | null {
  const candidates = voices.filter(({ language }) => LANGUAGE_PATTERNS[accent].test(language));
  return candidates.sort((left, right) => rankVoice(left) - rankVoice(right))[0] ?? null;
}

function rankVoice({ identifier, isEnhanced }: DeviceVoice): number {
  if (UNSUITABLE_IDENTIFIER.test(identifier)) return 2;
  return isEnhanced ? 0 : 1;
}
