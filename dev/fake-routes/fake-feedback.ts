import type { FakeRoutes } from "./fake-route";

export class FakeFeedback {
  readonly forms: FormData[] = [];

  readonly routes: FakeRoutes = {
    "/feedback": {
      post: ({ body }) => {
        if (!(body instanceof FormData)) throw new TypeError("body is not FormData");
        this.forms.push(body);
        return { status: 204 };
      },
    },
  };
}
