import type { NavigationAction, NavigationState, PartialState } from '@react-navigation/native';

/** What a stack does to show an address. Tabs can only switch. */
export type Move = 'PUSH' | 'NAVIGATE' | 'REPLACE' | 'POP_TO';

type State = NavigationState | PartialState<NavigationState>;
type Route = State['routes'][number];

const frontOf = ({ routes, index }: State): Route => routes[index ?? routes.length - 1]!;

/** A navigator that is not yet on show learns its screen from its parameters. */
function paramsFor({ params, state }: Route): object | undefined {
  if (!state) return params;
  const inner = frontOf(state);
  return { ...params, screen: inner.name, params: paramsFor(inner) };
}

const isSameRecord = (wanted: Route, shown: Route): boolean =>
  wanted.name === shown.name &&
  Object.entries(wanted.params ?? {}).every(
    ([name, value]) => Reflect.get(shown.params ?? {}, name) === value,
  );

/** Aims the move at the first navigator in which the wanted state parts from the shown one. */
export function actionFor(move: Move, wanted: State, shown: State): NavigationAction {
  const [next, front] = [frontOf(wanted), frontOf(shown)];
  if (next.state && front.state?.key && isSameRecord(next, front)) {
    return actionFor(move, next.state, front.state);
  }
  return {
    type: shown.type === 'stack' ? move : 'NAVIGATE',
    target: shown.key,
    payload: { name: next.name, params: paramsFor(next) },
  };
}

/** The signed-in and signed-out halves take each other's place: neither may lie under the other. */
export const changesHalf = (wanted: State, shown: State): boolean =>
  !!frontOf(wanted).state && frontOf(wanted).name !== frontOf(shown).name;
