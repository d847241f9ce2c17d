import {
  claimTransfer,
  getEarnings,
  getOpenTransfer,
  getReceipt,
  getWaysToPay,
  listJobEarnings,
} from '@oddjobs/core/api/money';
import { confirmOrder, getOrder, isPaid, type Order } from '@oddjobs/core/api/payments';
import type { Answer } from '@oddjobs/core/endpoint';
import { useEffect, useEffectEvent } from 'react';
import { usePagedRead, useRead } from '../../api/use-read';
import { useRefresh } from '../../api/use-refresh';
import { useWrite, type WriteOptions } from '../../api/use-write';

type WaysToPay = Answer<typeof getWaysToPay>;

export type TransferAccount = NonNullable<WaysToPay['transfer']>;
export type TransferClaim = NonNullable<WaysToPay['claim']>;
export type Receipt = Answer<typeof getReceipt>;
export type Earnings = Answer<typeof getEarnings>;
export type JobEarning = Answer<typeof listJobEarnings>['items'][number];

export const useWaysToPay = (orderId: string) => useRead(getWaysToPay, { params: { orderId } });

export const useOpenTransfer = (requestId: string | undefined) =>
  useRead(getOpenTransfer, requestId ? { params: { requestId } } : null).data?.transfer;

export const useLapsedOrders = (requestId: string) =>
  useRead(getOpenTransfer, { params: { requestId } }).data?.lapsedOrders ?? [];

export const useReceipt = (requestId: string) => useRead(getReceipt, { params: { requestId } });

export const useEarnings = () => useRead(getEarnings);

export const useJobEarnings = () => usePagedRead(listJobEarnings, { query: {} });

/** `ifUnpaid` is given the page on which the customer can still pay, if there is one. */
export const useConfirmOrder = (orderId: string, options: WriteOptions) =>
  useWrite(async ({ call, refresh }, ifUnpaid: (checkoutUrl: string | null) => unknown) => {
    const { checkoutUrl, ...order } = await call(confirmOrder, { params: { orderId } });
    await (isPaid(order) ? refresh.put(getOrder, order, { params: { orderId } }) : ifUnpaid(checkoutUrl));
  }, options);

export const useClaimTransfer = (order: Order, options: WriteOptions) =>
  useWrite(async ({ call, refresh, key }, reference: string) => {
    await call(claimTransfer, { params: { orderId: order.id }, body: { reference, key } });
    await refresh.request(order.requestId);
  }, options);

/** Whether an order is paid, by whatever way. `onPaid` follows once the screens show what that changed. */
export function useIsPaid(order: Order, onPaid: () => void) {
  const refresh = useRefresh();
  const paid = isPaid(useRead(getOrder, { params: { orderId: order.id } }).data ?? order);
  const tell = useEffectEvent(onPaid);

  useEffect(() => {
    let watching = true;
    if (paid) void refresh.request(order.requestId).then(() => watching && tell());
    return () => void (watching = false);
  }, [paid, order.requestId, refresh]);

  return paid;
}
