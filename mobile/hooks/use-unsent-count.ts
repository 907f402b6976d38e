export const useUnsentCount = (): number => 0;
