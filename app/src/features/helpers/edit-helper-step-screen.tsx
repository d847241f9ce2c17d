import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useGoBackSaved } from '../../ui/discard-guard';
import { Header } from '../../ui/header';
import { showToast } from '../../ui/toast';
import { StepForm } from './steps/step-form';

export function EditHelperStepScreen({ route }: ScreenProps<'EditHelperStep'>) {
  const { t } = useTranslation();
  const { step } = route.params;
  return (
    <StepForm
      step={step}
      header={<Header title={t(`helpers.${step}.name`)} />}
      submitLabel={t('common.save')}
      onSaved={() => showToast.success(t('common.saved'))}
      goOn={useGoBackSaved()}
    />
  );
}
