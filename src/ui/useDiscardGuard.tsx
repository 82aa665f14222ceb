import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactNode;
  /** Call it after saving, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before Back, a swipe or Close discards what the student entered. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    setBlockedAction(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    dialog: (
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title={t('common.discardChanges.title')}
        message={t('common.discardChanges.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.discardChanges.keepEditing')}
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    ),
  };
}
