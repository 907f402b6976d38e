import type { View } from 'react-native';

/** A phone's screen reader goes by position, so recycled rows need no sorting there. */
export function orderRows(_list: View | null): void {}
