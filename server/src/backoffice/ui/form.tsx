import { randomUUID } from 'node:crypto';
import { createContext, type ComponentChildren } from 'preact';
import { useContext, useId } from 'preact/hooks';
import type { Action, Typed } from '../action';
import { useVisit } from './visit';

const WasSent = createContext(false);

interface FormProps {
  /** The page's own address if left out. */
  action?: string;
  hidden?: Typed;
  /** Whether this is the form that was posted, and so shows what was typed and what is wrong with it. */
  wasSent?: boolean;
  class?: string;
  children: ComponentChildren;
}

export function Form({ hidden, wasSent = false, children, ...attributes }: FormProps) {
  const { operator } = useVisit();
  return (
    <form method="post" {...attributes}>
      {Object.entries({ ...hidden, formToken: operator?.formToken }).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      <WasSent value={wasSent}>{children}</WasSent>
    </form>
  );
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  type?: 'text' | 'email' | 'password' | 'rupees' | 'prose';
  autocomplete?: string;
  optional?: boolean;
  initial?: string;
}

export function Field({
  name,
  label,
  hint,
  type = 'text',
  autocomplete = 'off',
  optional,
  initial,
}: FieldProps) {
  const id = useId();
  const { typed, refusal } = useVisit();
  const wasSent = useContext(WasSent);
  const problem = wasSent ? refusal?.fields[name] : undefined;
  const control = {
    id,
    name,
    autocomplete,
    required: !optional,
    value: wasSent && type !== 'password' ? typed[name] : initial,
    autofocus: Boolean(problem),
    'aria-invalid': Boolean(problem),
    'aria-describedby': (problem ?? hint) && `${id}-note`,
  };
  const controls = {
    text: <input {...control} />,
    email: <input {...control} type="email" />,
    password: <input {...control} type="password" />,
    rupees: <input {...control} inputMode="decimal" />,
    prose: <textarea {...control} rows={3} />,
  };
  return (
    <div class="field">
      <label for={id}>{label}</label>
      {controls[type]}
      {(problem ?? hint) && (
        <small id={`${id}-note`} class={problem && 'problem'}>
          {problem ?? hint}
        </small>
      )}
    </div>
  );
}

interface ActionFormProps {
  action: Action;
  subjectId: string;
  /** What will happen, with its amounts. */
  effect: string;
  /** Who reads the reason. */
  told?: string;
  /** Marks the routine action of a page, which starts open and with this reason filled in. */
  usualReason?: string;
  children?: ComponentChildren;
}

/** An action folded away under its name. Opening it, reading the effect and giving a reason is the confirmation. */
export function ActionForm({ action, subjectId, effect, told, usualReason, children }: ActionFormProps) {
  const { typed } = useVisit();
  const wasSent = typed.intent === action.name && typed.subjectId === subjectId;
  // A form that failed keeps its key, since a lost connection can hide that it did commit.
  const key = wasSent ? typed.key : randomUUID();
  return (
    <details
      class={action.isDestructive ? 'action destructive' : 'action'}
      open={wasSent || Boolean(usualReason)}
    >
      <summary>{action.label}</summary>
      <Form hidden={{ intent: action.name, subjectId, key }} wasSent={wasSent}>
        <p>{effect}</p>
        {children}
        <Field
          name="reason"
          label="Reason"
          type="prose"
          initial={usualReason}
          hint={told ? `${told} will read this, and the audit log keeps it.` : 'The audit log keeps this.'}
        />
        <button>{action.label}</button>
      </Form>
    </details>
  );
}
