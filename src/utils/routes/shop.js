export const SHOP_ROUTES = {
  detail: 'Listing', // { listingId }
  editor: 'ListingEditor', // { listingId?, kind? }
  myListings: 'MyListings',
};

export const ORDER_ROUTES = {
  cart: 'Cart',
  checkout: 'Checkout', // { groupId }
  orders: 'Orders',
  sellerOrders: 'SellerOrders',
  order: 'Order', // { orderId }
};
