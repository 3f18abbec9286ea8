import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { hideToast } from '../../components/Toast';
import { ProfileList } from './ProfileList';

const OpenSheetContext = createContext<(() => void) | null>(null);

export function useOpenProfileSheet(): () => void {
  const openSheet = useContext(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenProfileSheet was called outside ProfileSheetProvider');
  return openSheet;
}

/** The one profile sheet of all tabs. It closes when a form or a reminder's screen covers them. */
export function ProfileSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('profiles');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = useCallback(() => setIsOpen(false), []);
  const openSheet = useCallback(() => {
    // A toast or the keyboard would cover a profile's row.
    Keyboard.dismiss();
    hideToast();
    setIsOpen(true);
  }, []);
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));
  // The same element keeps the closing sheet from rendering again.
  const profileList = useMemo(() => <ProfileList onSelected={closeSheet} />, [closeSheet]);

  return (
    <OpenSheetContext.Provider value={openSheet}>
      <View aria-hidden={isOpen} collapsable={false} className="flex-1">
        {children}
      </View>
      <Sheet isOpen={isOpen} title={t('switcher.title')} onClose={closeSheet}>
        {profileList}
      </Sheet>
    </OpenSheetContext.Provider>
  );
}
