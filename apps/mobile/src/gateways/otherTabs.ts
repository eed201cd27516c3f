/** Copies of the app that share its storage. A browser has one per tab; a phone has none. */
export interface OtherTabs {
  takeTurns<Result>(task: () => Promise<Result>): Promise<Result>;
  restartWhenTheyChange(storageKey: string): void;
}

export const otherTabs: OtherTabs = {
  takeTurns: (task) => task(),
  restartWhenTheyChange: () => undefined,
};
