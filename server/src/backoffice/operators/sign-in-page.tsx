import { paths } from '../paths';
import { Field, Form } from '../ui/form';
import { Layout } from '../ui/layout';

export const SignInPage = ({ next }: { next?: string }) => (
  <Layout title="Sign in" lead="For the people who run Odd Jobs. An account from the app does not work here.">
    <Form action={paths.signIn} hidden={{ next }} wasSent class="panel">
      <Field name="email" label="Email" type="email" autocomplete="username" />
      <Field name="password" label="Password" type="password" autocomplete="current-password" />
      <button>Sign in</button>
    </Form>
  </Layout>
);
