import { createElement, useEffect, useEffectEvent, useState } from 'react';

/** `isBusy` simulates iOS while a picker or another modal is closing. */
export const modalPresenter = { isBusy: false };

/** Like the native Modal, it calls `onShow`, and never presents if it was refused when it mounted. */
export default function NativeModal({ onShow, ...props }) {
  const [isRefused] = useState(modalPresenter.isBusy);
  const reportShow = useEffectEvent(() => onShow?.());
  useEffect(() => {
    if (!isRefused) reportShow();
  }, [isRefused]);
  return isRefused ? null : createElement('Modal', props);
}
