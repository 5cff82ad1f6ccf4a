import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export interface ConfirmationRequest {
  title: string;
  message: string;
  /** Shown as a list under the message. */
  details?: string[];
  confirmLabel: string;
  /** Null for a notice that has only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;
type PendingRequest = ConfirmationRequest & { resolve(isConfirmed: boolean): void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** iOS presents one modal at a time, so the dialog appears only once any open Sheet has closed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider.');
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<PendingRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          icon={request.isDestructive ? TriangleAlertIcon : InfoIcon}
          tone={request.isDestructive ? 'danger' : 'info'}
          title={request.title}
          message={request.message}
          onClose={() => resolveRequest(false)}
        >
          {!!request.details?.length && (
            <View role="list" className="gap-2 rounded-control bg-raised p-3">
              {request.details.map((detail, index) => (
                <Text key={index} role="listitem" size="small">
                  {detail}
                </Text>
              ))}
            </View>
          )}
          {request.cancelLabel !== null && (
            <Button label={request.cancelLabel ?? 'Cancel'} onPress={() => resolveRequest(false)} />
          )}
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
