// On a phone, the navigator's `freezeOnBlur` option pauses a hidden tab.
export { Fragment as PausedWhenBlurred } from 'react';
