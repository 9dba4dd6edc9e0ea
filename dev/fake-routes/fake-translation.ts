import { z } from "zod";

import { buildTranslation } from "@/dev/fixtures/translations";

import type { FakeRoutes } from "./fake-route";

const requestSchema = z.object({ text: z.string() });

export class FakeTranslation {
  readonly routes: FakeRoutes = {
    "/translate": {
      post: ({ body }) => ({ body: buildTranslation(requestSchema.parse(body).text) }),
    },
  };
}
