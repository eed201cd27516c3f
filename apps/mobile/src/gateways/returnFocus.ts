/** A phone's navigator looks after the focus itself. */
export function useReturnFocus(): void {}
