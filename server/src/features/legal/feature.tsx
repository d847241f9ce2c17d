import accepts from '@fastify/accepts';
import { getOperatorContact, legalPages, legalPaths } from '@oddjobs/core/api/legal';
import { languages } from '@oddjobs/core/texts/languages';
import * as z from 'zod';
import type { Feature } from '../../context';
import { sendHtml } from '../../platform/http/html';
import { LegalDocument } from './document';

const spoken = z.enum(languages).catch('en');

export const legal: Feature = {
  routes(route, { operatorContact }, http) {
    route(getOperatorContact, () => Promise.resolve(operatorContact));

    void http.register(accepts);
    for (const page of legalPages) {
      http.get<{ Querystring: { language?: unknown } }>(
        legalPaths[page],
        { schema: { hide: true } },
        (request, reply) => {
          const language = spoken.parse(request.query.language ?? request.language([...languages]));
          return sendHtml(reply, <LegalDocument {...{ page, language, operatorContact }} />);
        },
      );
    }
  },
};
