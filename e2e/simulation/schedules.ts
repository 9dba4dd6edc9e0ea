import fc from "fast-check";

export const DEVICE_COUNT = 3;
const HOUR_MS = 3_600_000;
const FIFTY_YEARS_MS = 50 * 365 * 24 * HOUR_MS;

// Few keys, so that the devices' edits often conflict.
const edit = fc.record({
  collectionName: fc.constantFrom("plans", "cards", "favourites"),
  keyIndex: fc.nat(1),
  isDeletion: fc.boolean(),
});

const fault = fc.oneof(
  fc.record({ kind: fc.constant("dropResponse") }),
  fc.record({ kind: fc.constant("editInFlight"), edit }),
  fc.record({ kind: fc.constant("crash"), completedWriteCount: fc.nat(5) }),
);

const skewMs = fc.oneof(
  fc.constantFrom(0, -FIFTY_YEARS_MS),
  fc.integer({ min: -24, max: 24 }).map((hours) => hours * HOUR_MS),
);

const action = fc.oneof(
  { weight: 8, arbitrary: fc.record({ kind: fc.constant("edit"), edit }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant("sync") }) },
  { weight: 5, arbitrary: fc.record({ kind: fc.constant("syncWithFault"), fault }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant("syncAllAtOnce") }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant("toggleNetwork") }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant("setClock"), skewMs }) },
);

const step = fc.record({ deviceIndex: fc.nat(DEVICE_COUNT - 1), action });

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Edit = Generated<typeof edit>;
export type Fault = Generated<typeof fault>;
export type Step = Generated<typeof step>;

export function generateSchedules(seed: number, count: number): Step[][] {
  return fc.sample(fc.array(step, { minLength: 20, maxLength: 40 }), { seed, numRuns: count });
}
