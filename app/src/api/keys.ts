import { urlOf, type Endpoint } from '@oddjobs/core/endpoint';

const tagOf = ({ path }: Endpoint) => `[${path}]`;

/** A read's key in SWR's cache. It names the endpoint too, so that all its reads can be found. */
export const keyOf = (endpoint: Endpoint, input?: object) => tagOf(endpoint) + urlOf(endpoint.path, input);

export const isKeyOf = (endpoints: Endpoint[], key: string) =>
  endpoints.some((endpoint) => key.includes(tagOf(endpoint)));
