import { type Atom, atom, type createStore } from 'jotai/vanilla';

export type Store = ReturnType<typeof createStore>;
export type Unsubscribe = () => void;

/** A jotai atom bound to its store: screens read `atom`, code outside React uses the methods. */
export interface State<Value> {
  atom: Atom<Value>;
  get(): Value;
  subscribe(listener: (value: Value, previousValue: Value) => void): Unsubscribe;
}

export interface WritableState<Value> extends State<Value> {
  set(value: Value): void;
}

export function createState<Value>(store: Store, initialValue: Value): WritableState<Value> {
  const valueAtom = atom(initialValue);
  return {
    atom: valueAtom,
    get: () => store.get(valueAtom),
    set: (value) => store.set(valueAtom, value),
    subscribe(listener) {
      let latestValue = store.get(valueAtom);
      return store.sub(valueAtom, () => {
        const previousValue = latestValue;
        latestValue = store.get(valueAtom);
        listener(latestValue, previousValue);
      });
    },
  };
}
