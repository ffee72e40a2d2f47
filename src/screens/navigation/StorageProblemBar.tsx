import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { storageProblemDismissed } from '../../store/storageProblemSlice';
import { useWording } from '../shared/hooks/useWording';
import { size } from '../shared/theme/theme';

export function StorageProblemBar(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.storageProblem);
  if (problem === null) return null;
  return (
    <Snackbar
      visible
      duration={Snackbar.DURATION_LONG}
      action={{ label: t('common:close') }}
      onDismiss={() => dispatch(storageProblemDismissed())}
      wrapperStyle={{ bottom: size.tabBar }}
    >
      {t(`common:storage.${problem}`)}
    </Snackbar>
  );
}
