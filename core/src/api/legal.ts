import * as z from 'zod';
import { endpoint } from '../endpoint';

/** The app shows each page itself, and the server shows it to anyone at this path. */
export const legalPaths = {
  terms: '/terms',
  privacy: '/privacy',
  contact: '/contact',
  deleteAccount: '/delete-account',
} as const;

export type LegalPage = keyof typeof legalPaths;

export const legalPages = Object.keys(legalPaths) as LegalPage[];

const operatorContact = z.object({
  name: z.string(),
  email: z.string().optional(),
  phone: z.string().optional(),
  address: z.string().optional(),
});

export type OperatorContact = z.input<typeof operatorContact>;

export const getOperatorContact = endpoint({
  method: 'GET',
  path: '/operator',
  summary: 'Who runs this service, and how to reach them',
  public: true,
  response: operatorContact,
});
