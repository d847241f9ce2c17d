import * as api from '@oddjobs/core/api/money';
import type { Feature } from '../../context';
import { claimTransfer, findOpenTransfer, listLapsedOrders } from './claims';
import { readReceipt } from './customer-receipt';
import { listJobEarnings, readEarnings } from './earnings';
import { bankDetailErasures } from './erasure';
import { sendOnlineRefunds } from './online-refunds';
import { followPaymentLinks } from './payment-links';
import { readWaysToPay } from './ways-to-pay';
import { serveRazorpayWebhook } from './webhook';

export const money: Feature = {
  routes(route, context, http) {
    const { db, gateway } = context;
    route(api.getWaysToPay, ({ userId, params }) => readWaysToPay(context, userId, params.orderId));
    route(api.claimTransfer, ({ userId, params, body }) =>
      claimTransfer(context, userId, params.orderId, body),
    );
    route(api.getOpenTransfer, async ({ userId, params }) => ({
      transfer: await findOpenTransfer(context, userId, params.requestId),
      lapsedOrders: await listLapsedOrders(context, userId, params.requestId),
    }));
    route(api.getReceipt, ({ userId, params }) => readReceipt(db, userId, params.requestId));
    route(api.getEarnings, ({ userId }) => readEarnings(context, userId));
    route(api.listJobEarnings, ({ userId, query }) => listJobEarnings(db, { helperId: userId }, query));
    if (gateway.razorpay) serveRazorpayWebhook(http, context, gateway.razorpay);
  },
  sweeps: [followPaymentLinks, sendOnlineRefunds, ...bankDetailErasures],
};
