import type { OnboardingStep } from '@oddjobs/core/api/helpers';
import { Loaded } from '../../../ui/loaded';
import { useMe } from '../../accounts/data';
import { useHelperSettings } from '../data';
import { AboutStep } from './about-step';
import { AreaStep } from './area-step';
import { CategoriesStep } from './categories-step';
import { PayoutStep } from './payout-step';
import type { StepFrame } from './step';

const forms = { about: AboutStep, categories: CategoriesStep, area: AreaStep, payout: PayoutStep };

/** One step's screen, filled in with what is saved. */
export function StepForm({ step, ...frame }: StepFrame & { step: OnboardingStep }) {
  const account = useMe();
  const saved = useHelperSettings();
  const Form = forms[step];
  return (
    <Loaded query={account} header={frame.header}>
      {(me) => (
        <Loaded query={saved} header={frame.header}>
          {(settings) => <Form me={me} settings={settings} frame={frame} />}
        </Loaded>
      )}
    </Loaded>
  );
}
