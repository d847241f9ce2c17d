/** What the ledger's entries for one job add up to in each account, leaving out those that come to zero. */
export async function balancesOf(server, requestId) {
  const rows = await server.db
    .selectFrom('ledgerEntries')
    .innerJoin('ledgerTransactions', 'id', 'transactionId')
    .select(({ fn }) => ['account', fn.sum('amountPaise').as('paise')])
    .where('requestId', '=', requestId)
    .groupBy('account')
    .execute();
  return Object.fromEntries(
    rows.filter(({ paise }) => paise !== 0).map(({ account, paise }) => [account, paise]),
  );
}
