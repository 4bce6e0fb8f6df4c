import { createContext } from 'react';

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void;

export const RegisterSheetContext = createContext<RegisterSheet | null>(null);
