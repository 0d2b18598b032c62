import { createEmitter, type Unsubscribe } from './emitter';

/** A value kept outside React, in the form that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<Value>(initial: Value): Observable<Value> {
  const changes = createEmitter();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (value !== current) {
        current = value;
        changes.emit();
      }
    },
    subscribe: changes.subscribe,
  };
}
