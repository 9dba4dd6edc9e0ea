const PAYLOAD_BITS = 7;
const CONTINUATION_FLAG = 1 << PAYLOAD_BITS;

/** Decodes ascending ranks, whose gaps are stored as unsigned LEB128 integers. */
export function decodeRanks(bytes: Uint8Array): number[] {
  const ranks: number[] = [];
  let rank = 0;
  let shift = 0;
  const byteCount = bytes.length;
  for (let index = 0; index < byteCount; index++) {
    const byte = bytes[index] ?? 0;
    rank += (byte % CONTINUATION_FLAG) << shift;
    if (byte < CONTINUATION_FLAG) {
      ranks.push(rank);
      shift = 0;
    } else {
      shift += PAYLOAD_BITS;
    }
  }
  return ranks;
}
