import { createContext, use } from "react";
import { useStore, type ExtractState, type StoreApi } from "zustand";

import type { Stores } from "@/lib/state/stores";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error("StoresContext has no provider");
  return stores;
}

type StoreName = {
  [Name in keyof Stores]: Stores[Name] extends { getState(): unknown } ? Name : never;
}[keyof Stores];

type StateOf<Name extends StoreName> = ExtractState<Stores[Name]>;

/** Draws the component again when the selected part of a store changes. */
export function useSelected<Name extends StoreName, Part>(
  name: Name,
  select: (state: StateOf<Name>) => Part,
): Part {
  const store: StoreApi<unknown> = useStores()[name];
  return useStore(store, (state) => select(state as StateOf<Name>));
}

/** A store's actions, which never change. Read its values with `useSelected`. */
export function useActions<Name extends StoreName>(name: Name): StateOf<Name> {
  return useStores()[name].getInitialState() as StateOf<Name>;
}
