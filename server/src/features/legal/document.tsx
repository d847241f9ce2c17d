import { legalPages, legalPaths, type LegalPage, type OperatorContact } from '@oddjobs/core/api/legal';
import { languageNames, languages, type Language } from '@oddjobs/core/texts/languages';
import { wordLegalPage, wordOperatorContact } from '@oddjobs/core/texts/word-legal-page';
import { Html } from '../../platform/http/html';
import { textsIn } from '../../platform/texts';

const linkTo = (page: LegalPage, language: Language) => `${legalPaths[page]}?language=${language}`;

interface Props {
  page: LegalPage;
  language: Language;
  operatorContact: OperatorContact;
}

const Masthead = ({ page, language }: Props) => (
  <header class="masthead">
    <span class="brand">Odd Jobs</span>
    <nav>
      {legalPages.map((other) => (
        <a href={linkTo(other, language)} aria-current={other === page && 'page'}>
          {textsIn(language)(`legal.${other}.title`)}
        </a>
      ))}
      {languages
        .filter((other) => other !== language)
        .map((other) => (
          <a href={linkTo(page, other)} lang={other} hreflang={other} aria-current={false}>
            {languageNames[other]}
          </a>
        ))}
    </nav>
  </header>
);

export function LegalDocument(props: Props) {
  const t = textsIn(props.language);
  const { title, sections } = wordLegalPage(t, props.page);
  return (
    <Html language={props.language} title={`${title} · Odd Jobs`}>
      <Masthead {...props} />
      <main class="narrow">
        <h1>{title}</h1>
        {sections.map(({ heading, paragraphs }) => (
          <section>
            <h2>{heading}</h2>
            {paragraphs.map((paragraph) => (
              <p>{paragraph}</p>
            ))}
          </section>
        ))}
        <section>
          <h2>{t('legal.operator.heading')}</h2>
          <dl class="facts">
            {wordOperatorContact(t, props.operatorContact).map(({ label, value, url }) => (
              <div>
                <dt>{label}</dt>
                <dd>{url ? <a href={url}>{value}</a> : value}</dd>
              </div>
            ))}
          </dl>
        </section>
      </main>
    </Html>
  );
}
