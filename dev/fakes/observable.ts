import type { Unsubscribe } from '@services/device/types';

export type Emitter<Event> = {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
};

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => [...listeners].forEach(listener => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Keeps the events emitted before the first subscription, and delivers them to it. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  let earlyEvents: Event[] | null = [];
  return {
    emit: event => (earlyEvents ? earlyEvents.push(event) : emitter.emit(event)),
    subscribe(listener) {
      earlyEvents?.forEach(event => listener(event));
      earlyEvents = null;
      return emitter.subscribe(listener);
    },
  };
}

export type Observable<State> = {
  get(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: (changes: Partial<State>) => void): Unsubscribe;
};

export function createObservable<State>(initialState: State): Observable<State> {
  const emitter = createEmitter<Partial<State>>();
  let state = initialState;
  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes };
      emitter.emit(changes);
    },
    subscribe: emitter.subscribe,
  };
}
