import type { createStore } from "jotai/vanilla";

import type { Database } from "@/lib/database/database";
import type { AppServices } from "@/lib/services";

export type AppStore = ReturnType<typeof createStore>;

/** The first parameter of every function that reads or changes app state. */
export type AppContext = {
  services: AppServices;
  database: Database;
  store: AppStore;
};
