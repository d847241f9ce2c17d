import type { TFunction } from 'i18next';
import type { LegalPage, OperatorContact } from '../api/legal';

interface WordedPage {
  title: string;
  sections: readonly { heading: string; paragraphs: readonly string[] }[];
}

/** The words of a page, the same in the app and on the web. */
export const wordLegalPage = (t: TFunction, page: LegalPage): WordedPage =>
  t(`legal.${page}`, { returnObjects: true });

/** The lines that end every page: who "we" are. */
export const wordOperatorContact = (t: TFunction, { name, email, phone, address }: OperatorContact) =>
  [
    { label: t('legal.operator.name'), value: name },
    { label: t('legal.operator.email'), value: email, url: email && `mailto:${email}` },
    { label: t('legal.operator.phone'), value: phone, url: phone && `tel:${phone.replace(/[^+\d]/g, '')}` },
    { label: t('legal.operator.address'), value: address },
  ].flatMap(({ value, ...line }) => (value ? { ...line, value } : []));
