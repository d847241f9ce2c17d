export const ROOT = '/backoffice';

/** Every address in the back office. A route is its path with `:id` for the id. */
export const paths = {
  today: ROOT,
  signIn: `${ROOT}/sign-in`,
  signOut: `${ROOT}/sign-out`,
  search: `${ROOT}/search`,
  queue: (name: string) => `${ROOT}/${name}`,
  jobs: `${ROOT}/jobs`,
  job: (id: string) => `${ROOT}/jobs/${id}`,
  chat: (id: string) => `${ROOT}/jobs/chats/${id}`,
  users: `${ROOT}/users`,
  user: (id: string) => `${ROOT}/users/${id}`,
  report: (id: string) => `${ROOT}/reports/${id}`,
  order: (id: string) => `${ROOT}/orders/${id}`,
  refund: (id: string) => `${ROOT}/refunds/${id}`,
  payouts: `${ROOT}/payouts`,
  batch: (id: string) => `${ROOT}/payouts/${id}`,
  batchFile: (id: string) => `${ROOT}/payouts/${id}/csv`,
  crashes: `${ROOT}/crashes`,
  audit: `${ROOT}/audit`,
  photo: (url: string) => ROOT + url,
};
