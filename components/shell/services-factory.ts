import { createContext } from "react";

import type { AppServices } from "@/lib/services";

export type ServicesFactory = () => Promise<AppServices>;

/** How an entry point, or a test, hands its services to the routes. */
export const ServicesFactoryContext = createContext<ServicesFactory>(() =>
  Promise.reject(new Error("ServicesFactoryContext has no provider.")),
);
