import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './confirm-dialog';

const BACKWARDS = ['GO_BACK', 'POP'];
const SAVED = { saved: true };

/** Goes back past the guard, for a form that has just been saved. */
export function useGoBackSaved() {
  const navigation = useNavigation();
  return () => navigation.dispatch({ type: 'GO_BACK', payload: SAVED });
}

/** Asks before a back button or a swipe throws away what was typed. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data: { action } }) =>
    BACKWARDS.includes(action.type) && action.payload !== SAVED
      ? setWayOut(action)
      : navigation.dispatch(action),
  );
  if (!wayOut) return null;
  return (
    <ConfirmDialog
      visible
      danger
      title={t('ui.discard.title')}
      message={t('ui.discard.message')}
      confirm={{ label: t('ui.discard.confirm'), onPress: () => navigation.dispatch(wayOut) }}
      cancelLabel={t('ui.discard.keep')}
      onClose={() => setWayOut(undefined)}
    />
  );
}
