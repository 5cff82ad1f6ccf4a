/** Does nothing on a phone, where every way of going back passes through the navigator. */
export function useHistoryGuard(_shouldIntercept: () => boolean, _onBack: () => void): void {}
