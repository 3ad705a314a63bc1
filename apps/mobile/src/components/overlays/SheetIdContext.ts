import { createContext } from "react";

/** The id of the enclosing sheet, or null outside of one. */
export const SheetIdContext = createContext<string | null>(null);
