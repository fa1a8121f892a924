export interface AppStateService {
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
