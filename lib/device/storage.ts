import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/lib/storage/key-value-store";

export const storage: KeyValueStore = AsyncStorage;
