import { legalPages, legalPaths, type LegalPage, type OperatorContact } from '@oddjobs/core/api/legal';
import { languageNames, languages, type Language } from '@oddjobs/core/texts/languages';
import { wordLegalPage, wordOperatorContact } from '@oddjobs/core/texts/word-legal-page';
import { render } from 'preact-render-to-string';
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

function Page(props: Props) {
  const t = textsIn(props.language);
  const { title, sections } = wordLegalPage(t, props.page);
  return (
    <html lang={props.language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Odd Jobs`}</title>
        <link rel="icon" href="/static/mark.svg" />
        <link rel="stylesheet" href="/static/pages.css" />
      </head>
      <body>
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
      </body>
    </html>
  );
}

export const renderLegalPage = (props: Props) => `<!doctype html>${render(<Page {...props} />)}`;
