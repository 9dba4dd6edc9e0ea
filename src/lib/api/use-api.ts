import { createRequiredContext } from "@/src/lib/hooks/create-required-context";

import type { ApiClient } from "./api-client";

export const [ApiContext, useApi] = createRequiredContext<ApiClient>("ApiContext");
