import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

export function RecoveryNotice() {
  const [isDismissed, setIsDismissed] = useState(false);
  const dismissNotice = () => setIsDismissed(true);
  if (isDismissed) return null;
  return (
    <Dialog
      icon={ShieldCheckIcon}
      tone="warning"
      title="Your records were recovered"
      message="One of the two copies on this device was damaged or out of date, so the other was used. Check your latest change, and export a backup from Settings."
      onClose={dismissNotice}
    >
      <Button label="OK" variant="primary" onPress={dismissNotice} />
    </Dialog>
  );
}
