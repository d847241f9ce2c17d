import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Typed } from '../action';
import type { Operator } from '../operators/sessions';
import type { Refusal } from '../refusal';

/** Who is looking at which page, and how the form that they sent fared. */
interface Visit {
  operator: Operator | null;
  path: string;
  query: Typed;
  typed: Typed;
  refusal?: Refusal;
  /** The summary of the action that led here. */
  done?: string;
}

export const VisitContext = createContext<Visit>({ operator: null, path: '', query: {}, typed: {} });

export const useVisit = () => useContext(VisitContext);
