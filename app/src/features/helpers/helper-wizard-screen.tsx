import { onboardingSteps } from '@oddjobs/core/api/helpers';
import { CommonActions } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/session';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { StepProgress } from '../../ui/progress';
import { showToast } from '../../ui/toast';
import { useHelperSettings } from './data';
import { StepForm } from './steps/step-form';

/** Each step is a screen of the stack, so that the phone's own Back leads to the one before. */
export function HelperWizardScreen({ navigation, route }: ScreenProps<'HelperWizard'>) {
  const { t } = useTranslation();
  const setRole = useSession((session) => session.setRole);
  const stepsDone = useHelperSettings().data?.onboardingStep ?? 0;
  const step = route.params?.step ?? onboardingSteps[stepsDone] ?? 'payout';
  const index = onboardingSteps.indexOf(step);
  const previous = onboardingSteps[index - 1];
  const next = onboardingSteps[index + 1];

  const stepsOpen = () => navigation.getState().routes.filter(({ name }) => name === route.name).length;

  function goBack() {
    // A wizard that was resumed here has no earlier step beneath it yet.
    if (previous && stepsOpen() === 1) {
      const { routes, ...state } = navigation.getState();
      const beneath = { name: route.name, params: { step: previous } };
      navigation.dispatch(
        CommonActions.reset({
          ...state,
          index: routes.length,
          routes: [...routes.slice(0, -1), beneath, route],
        }),
      );
    }
    navigation.goBack();
  }

  const ending = next
    ? {
        submitLabel: t('common.continue'),
        goOn() {
          navigation.setParams({ step });
          navigation.push('HelperWizard', { step: next });
        },
      }
    : {
        submitLabel: t('helpers.wizard.finish'),
        onSaved() {
          setRole('helper');
          showToast.success(t('helpers.wizard.done'));
        },
        goOn: () => navigation.popTo('Tabs', { screen: 'Home' }),
      };

  return (
    <StepForm
      step={step}
      header={
        <Header
          title={t('helpers.wizard.title')}
          onBack={goBack}
          actions={
            previous && (
              <IconButton
                icon={X}
                label={t('helpers.wizard.later')}
                onPress={() => navigation.pop(stepsOpen())}
              />
            )
          }
        />
      }
      progress={<StepProgress step={index + 1} total={onboardingSteps.length} />}
      {...ending}
    />
  );
}
