import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside ConfirmProvider');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext.Provider value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          onDismiss={() => closeDialog(false)}
          actions={
            <>
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
              <Button
                variant="tinted"
                label={request.cancelLabel ?? t('actions.cancel')}
                onPress={() => closeDialog(false)}
              />
            </>
          }
        >
          <Text color="muted">{request.message}</Text>
        </Dialog>
      )}
    </ConfirmContext.Provider>
  );
}
