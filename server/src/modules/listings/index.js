import {
  lockSellerListings,
  refundOrdersIfRemoved,
} from '../orders/listingRemoval.js';
import { registerListingRoutes } from './routes.js';
import { refreshListingSortPrices } from './sortPrices.js';

export default async function registerListingsModule(app) {
  registerListingRoutes(app);
  app.periodicTasks.push(refreshListingSortPrices);
  app.context.reportTargets.set('listing', {
    table: 'listings',
    authorColumn: 'sellerId',
    titleColumn: 'title',
    textColumn: 'description',
    detailColumns: ['city'],
    imageColumn: 'imageIds',
    lockRelatedRows: lockSellerListings,
    onStatusChange: refundOrdersIfRemoved,
  });
}
