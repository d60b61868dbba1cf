// The size of AsyncStorage. Android builds enforce it; iOS has no limit, and the app keeps to the same size there.

export const STORAGE_CAPACITY_MB = 100;
